import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vendor } from '@/types/api';

import { PartyRow } from './PartyRow';

/** The vendor's avatar, name, categories and city. `children` end the row. */
export function VendorIdentity({ vendor, children }: { vendor: Vendor; children?: ReactNode }) {
  const { t } = useTranslation();
  const categories = vendor.categories
    .map((category) => t(`enums.category.${category}`))
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
  return (
    <PartyRow name={vendor.name} caption={`${categories} · ${vendor.city}`}>
      {children}
    </PartyRow>
  );
}
