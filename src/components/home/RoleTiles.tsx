import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pictures } from '@/config/pictures';
import { useQuoteCounts } from '@/hooks/useQuoteCounts';
import { useUser } from '@/hooks/useUser';

import { IconTile } from './IconTile';

/** Inbox for an account with a vendor listing, and Admin for a curator. An account can have both. */
export function RoleTiles() {
  const { t } = useTranslation();
  const { role, vendorId } = useUser();
  const { newRequestCount } = useQuoteCounts();
  if (vendorId === null && role !== 'curator') return null;

  return (
    <View className="flex-row gap-2.5">
      {vendorId !== null && (
        <IconTile
          title={t('home.inbox.title')}
          caption={
            newRequestCount > 0
              ? t('home.inbox.newRequests', { count: newRequestCount })
              : t('home.inbox.caption')
          }
          icon="file-tray-outline"
          texture={pictures.kotaStone}
          newCount={newRequestCount}
          onPress={() => router.navigate('/inbox')}
        />
      )}
      {role === 'curator' && (
        <IconTile
          title={t('home.admin.title')}
          caption={t('home.admin.caption')}
          icon="construct-outline"
          texture={pictures.terracotta}
          onPress={() => router.navigate('/admin')}
        />
      )}
    </View>
  );
}
