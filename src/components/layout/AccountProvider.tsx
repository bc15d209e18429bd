import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import { AccountContext } from '@/hooks/useAccount';
import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import type { Account } from '@/services/account';

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  useAccountRefresh(account);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <SheetHost>{children}</SheetHost>
      </QueryClientProvider>
    </AccountContext>
  );
}
