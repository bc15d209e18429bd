import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { PartyRow } from '@/components/vendors/PartyRow';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { dialPhoneNumber } from '@/services/phoneCalls';
import type { InboxRequest } from '@/types/api';

/** Who sent the request, when they want to start, and how to reach them. */
export function HomeownerSummary({ request }: { request: InboxRequest }) {
  const { t } = useTranslation();
  const { mobileNumber } = request;
  const formattedNumber = mobileNumber && formatPhoneNumber(mobileNumber);
  const captionLines = [
    [request.homeownerCity, t(`quotes.inbox.start.${request.timeline}`)].filter(Boolean).join(' · '),
    request.contactTime,
    formattedNumber,
  ];
  return (
    <PartyRow
      name={request.homeownerName ?? t('enums.role.homeowner')}
      caption={captionLines.filter(Boolean).join('\n')}
    >
      {mobileNumber ? (
        <IconButton
          icon="call-outline"
          color="primary"
          label={t('vendors.call', { phoneNumber: formattedNumber })}
          onPress={() => dialPhoneNumber(mobileNumber)}
        />
      ) : null}
    </PartyRow>
  );
}
