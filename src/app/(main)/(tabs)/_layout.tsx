import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/layout/TabBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useQuoteCounts } from '@/hooks/useQuoteCounts';

function createTabIcon(focusedName: IconName, restingName: IconName) {
  return function TabIcon({ focused, size }: { focused: boolean; size: number }) {
    return (
      <Icon name={focused ? focusedName : restingName} size={size} color={focused ? 'primary' : 'muted'} />
    );
  };
}

export default function TabsLayout() {
  const { t } = useTranslation();
  const { unreadReplyCount } = useQuoteCounts();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="index"
        options={{ title: t('common.tabs.home'), tabBarIcon: createTabIcon('home', 'home-outline') }}
      />
      <Tabs.Screen
        name="saved"
        options={{ title: t('common.tabs.saved'), tabBarIcon: createTabIcon('bookmark', 'bookmark-outline') }}
      />
      <Tabs.Screen
        name="quotes"
        options={{
          title: t('common.tabs.quotes'),
          tabBarIcon: createTabIcon('receipt', 'receipt-outline'),
          tabBarBadge: unreadReplyCount,
        }}
      />
      <Tabs.Screen
        name="profile"
        options={{ title: t('common.tabs.profile'), tabBarIcon: createTabIcon('person', 'person-outline') }}
      />
    </Tabs>
  );
}
