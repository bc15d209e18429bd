import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { dialPhoneNumber } from '@/services/phoneCalls';

/** A ListGroup row that shows a number and dials it. */
export function CallRow({ phoneNumber }: { phoneNumber: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="call-outline"
      label={t('vendors.call', { phoneNumber: formatPhoneNumber(phoneNumber) })}
      onPress={() => dialPhoneNumber(phoneNumber)}
    />
  );
}
