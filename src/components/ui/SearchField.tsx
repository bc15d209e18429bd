import { clsx } from 'clsx';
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
  return (
    <View className={clsx('flex-row items-center gap-2.5 rounded-field bg-fill pl-3.5 pr-0.5', className)}>
      <Icon name="search" size={19} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[46px] flex-1 py-0"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
