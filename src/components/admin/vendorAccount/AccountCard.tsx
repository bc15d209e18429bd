import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { User } from '@/types/api';

export function AccountCard({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Card accessible className="flex-row items-center gap-3 p-3">
      <Avatar name={user.displayName ?? user.email} />
      <View className="flex-1">
        {user.displayName ? <Text variant="label">{user.displayName}</Text> : null}
        <Text variant="caption" tone="secondary">
          {user.email}
        </Text>
        <Text variant="caption" tone="muted">
          {[t(`enums.role.${user.role}`), user.city].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}
