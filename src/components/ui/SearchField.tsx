import { clsx } from 'clsx';
import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  className?: string;
}

export function SearchField({ value, onChangeText, placeholder, className }: SearchFieldProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useOptimistic(value);

  // The typed character renders at once. The caller's results follow, and the next keystroke interrupts them.
  function changeText(text: string) {
    startTransition(() => {
      setTypedText(text);
      onChangeText(text);
    });
  }

  return (
    <View className={clsx('flex-row items-center gap-2.5 rounded-field bg-fill pl-3.5 pr-0.5', className)}>
      <Icon name="search" size={19} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={typedText}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[46px] flex-1 py-0"
      />
      {typedText !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}
