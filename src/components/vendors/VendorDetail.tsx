import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useQuoteRequests } from '@/hooks/useQuotes';
import { useUser } from '@/hooks/useUser';
import { dialPhoneNumber } from '@/services/phoneCalls';
import type { Vendor } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';

import { CallRow } from './CallRow';
import { RequestSteps } from './RequestSteps';
import { VendorPictures } from './VendorPictures';
import { VendorRating } from './VendorRating';

export function VendorDetail({ vendor, estimateId }: { vendor: Vendor; estimateId?: string }) {
  const { t } = useTranslation();
  const isOwnListing = useUser().vendorId === vendor.id;
  const canRequest = vendor.acceptsRequests && !isOwnListing;
  const latestRequest = useQuoteRequests().data?.find((request) => request.vendor.id === vendor.id);

  const inboxAction = { label: t('vendors.openInbox'), onPress: () => router.navigate('/inbox') };
  const requestAction = {
    label: t('vendors.requestQuote'),
    onPress: () => router.navigate({ pathname: '/quotes/new', params: { vendorId: vendor.id, estimateId } }),
  };
  const callAction = { label: t('vendors.callVendor'), onPress: () => dialPhoneNumber(vendor.phoneNumber) };
  const homeownerAction = vendor.acceptsRequests ? requestAction : callAction;

  return (
    <HeroScreen
      title={vendor.name}
      hero={<VendorPictures vendor={vendor} fullSize className="aspect-[3/2] w-full" />}
      footer={
        <Footer>
          <Button {...(isOwnListing ? inboxAction : homeownerAction)} className="flex-1" />
        </Footer>
      }
    >
      <View className="gap-1.5">
        <Text role="heading" variant="display">
          {vendor.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-4">
          <View className="flex-row items-center gap-1">
            <Icon name="location-outline" size={17} color="primary" />
            <Text tone="secondary">{vendor.city}</Text>
          </View>
          <VendorRating rating={vendor.rating} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {vendor.categories.map((category) => (
          <Badge key={category} tone="green" label={t(`enums.category.${category}`)} />
        ))}
      </View>
      {isOwnListing && (
        <Notice tone="blue" icon="storefront-outline" message={t('vendors.ownListingNotice')} />
      )}
      {!vendor.acceptsRequests && <Notice tone="amber" message={t('vendors.unlinkedNotice')} />}
      <ListGroup>
        <CallRow phoneNumber={vendor.phoneNumber} />
        {latestRequest && (
          <ListRow
            icon="receipt-outline"
            label={t('vendors.latestRequest')}
            value={`${t(`quotes.status.${latestRequest.status}`)} · ${formatRelativeDay(latestRequest.createdAt)}`}
            onPress={() => router.navigate(`/quotes/${latestRequest.id}`)}
          />
        )}
      </ListGroup>
      {canRequest && <RequestSteps />}
    </HeroScreen>
  );
}
