/** Presets of TextEntryField that several forms use. */
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextEntryField, type TextEntryFieldProps } from './TextEntryField';
import type { FieldBinding } from './useField';

const DESCRIPTION_STYLE = { minHeight: 184 };

export function NameField<Values extends FieldValues, Write>(props: FieldBinding<Values, Write, string>) {
  const { t } = useTranslation();
  return <TextEntryField label={t('common.name')} autoCorrect={false} {...props} />;
}

export function DescriptionField<Values extends FieldValues, Write>(
  props: FieldBinding<Values, Write, string>,
) {
  const { t } = useTranslation();
  return (
    <TextEntryField label={t('admin.fields.description')} multiline style={DESCRIPTION_STYLE} {...props} />
  );
}

export function AliasesField<Values extends FieldValues, Write>(props: FieldBinding<Values, Write, string>) {
  const { t } = useTranslation();
  return <TermsField label={t('admin.fields.aliases')} hint={t('admin.fields.aliasesHint')} {...props} />;
}

/** An optional comma-separated list. */
export function TermsField<Values extends FieldValues, Write>(props: TextEntryFieldProps<Values, Write>) {
  const { t } = useTranslation();
  return (
    <TextEntryField
      labelNote={t('admin.form.optional')}
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function RupeesField<Values extends FieldValues, Write>(props: TextEntryFieldProps<Values, Write>) {
  return <TextEntryField prefix="₹" inputMode="numeric" {...props} />;
}
