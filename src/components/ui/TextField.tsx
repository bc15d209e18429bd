import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps, getFieldBoxClasses } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextBoxProps extends TextInputProps {
  prefix?: string;
  suffix?: string;
  invalid?: boolean;
}

/** The framed input without a visible label; pass `aria-label`. */
export function TextBox({ prefix, suffix, invalid, className, onFocus, onBlur, ...props }: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx(getFieldBoxClasses({ focused, invalid }), className)}>
      {prefix ? <Text tone="muted">{prefix}</Text> : null}
      <TextInput
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={clsx('flex-1', props.multiline ? 'min-h-[104px] py-3' : 'min-h-12 py-0')}
        {...props}
      />
      {suffix ? (
        <Text variant="caption" tone="muted">
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'invalid'>;

export function TextField({ label, labelNote, hint, error, className, ...props }: TextFieldProps) {
  return (
    <Field label={label} labelNote={labelNote} hint={hint} error={error} className={className}>
      <TextBox aria-label={label} invalid={Boolean(error)} {...props} />
    </Field>
  );
}
