import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/services/navigation';

const BACK_BUTTON_WIDTH = 44;

interface TopBarProps {
  title?: string;
  /** IconButtons or a Badge, shown at the end of the bar. */
  actions?: ReactNode;
}

export function TopBar({ title, actions }: TopBarProps) {
  const { t } = useTranslation();
  // Both ends take the width of the wider one, which centres the title.
  const [actionsWidth, setActionsWidth] = useState(BACK_BUTTON_WIDTH);
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <View className="min-w-11 shrink-[100]" style={{ width: actionsWidth }}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
      </View>
      <View className="shrink grow">
        {title ? (
          <Text role="heading" variant="title" numberOfLines={1} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        className="min-w-11 flex-row items-center justify-end gap-2"
      >
        {actions}
      </View>
    </View>
  );
}
