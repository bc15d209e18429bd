import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectBox } from '@/components/ui/SelectBox';
import type { City } from '@/types/api';

import { CitySheet } from './CitySheet';

interface CitySelectProps {
  /** The placeholder, and the title of the sheet. */
  title?: string;
  cityName: string | null;
  onChange: (city: City) => void;
  invalid?: boolean;
}

export function CitySelect({ title, cityName, onChange, invalid }: CitySelectProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={t('common.city.label')}
        valueLabel={cityName}
        placeholder={title ?? t('common.city.choose')}
        icon="location-outline"
        invalid={invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CitySheet title={title} cityName={cityName} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
