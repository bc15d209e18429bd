import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

const STEPS = [
  { name: 'describe', icon: 'create-outline' },
  { name: 'reply', icon: 'receipt-outline' },
  { name: 'compare', icon: 'git-compare-outline' },
] as const;

export function RequestSteps() {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <SectionHeader title={t('vendors.steps.title')} />
      {STEPS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} size={19} color="primary" />
          </View>
          <Text tone="secondary" className="flex-1">
            {t(`vendors.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
