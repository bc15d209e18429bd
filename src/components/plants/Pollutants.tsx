import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Field } from '@/components/ui/Field';

export function Pollutants({ pollutants }: { pollutants: string[] }) {
  const { t } = useTranslation();
  // Curators type pollutants as free text; one without a translation is shown as typed.
  const translatedNames = new Map(Object.entries(t('plants.pollutants.names', { returnObjects: true })));
  return (
    <Field
      label={t('plants.pollutants.title')}
      hint={t(pollutants.length > 0 ? 'plants.pollutants.caveat' : 'plants.pollutants.none')}
    >
      {pollutants.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {pollutants.map((name) => (
            <Badge key={name} tone="blue" label={translatedNames.get(name.toLowerCase()) ?? name} />
          ))}
        </View>
      )}
    </Field>
  );
}
