import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';

interface FilterSheetProps {
  /** The closing button's label, with the number of results. */
  resultLabel: string;
  onReset: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FilterSheet({ resultLabel, onReset, onClose, children }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('common.filters')}
      action={<TextButton label={t('common.reset')} onPress={onReset} />}
      footer={<Button label={resultLabel} onPress={onClose} />}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
