import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/signIn';

interface CodeInputProps {
  code: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over the digit boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ code, invalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const getBorderClasses = (index: number) => {
    if (invalid) return 'border-2 border-danger';
    return index === code.length ? 'border-2 border-primary' : 'border border-ink/15';
  };

  // Digits typed or pasted after a refused code start a new one.
  const changeText = (text: string) => {
    const isAppended = invalid && text.length > code.length && text.startsWith(code);
    onChange(normalizeSignInCode(isAppended ? text.slice(code.length) : text));
  };

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-[62px] flex-1 items-center justify-center rounded-field bg-card',
              getBorderClasses(index),
            )}
          >
            <Text variant="headline">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        // iOS does not deliver touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
