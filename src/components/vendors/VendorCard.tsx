import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import type { Vendor } from '@/types/api';

import { VendorIdentity } from './VendorIdentity';
import { VendorPictures } from './VendorPictures';
import { VendorRating } from './VendorRating';

interface VendorCardProps {
  vendor: Vendor;
  isOwnListing: boolean;
  /** The estimate to attach to a request. */
  estimateId?: string;
}

export const VendorCard = memo(function VendorCard({ vendor, isOwnListing, estimateId }: VendorCardProps) {
  const { t } = useTranslation();
  return (
    <PressableCard
      onPress={() => router.navigate({ pathname: '/vendors/[id]', params: { id: vendor.id, estimateId } })}
      className="p-[5px]"
    >
      <VendorPictures vendor={vendor} className="h-[84px] rounded-[15px]" />
      <View className="p-2 pt-2.5">
        <VendorIdentity vendor={vendor}>
          <VendorRating rating={vendor.rating} />
        </VendorIdentity>
      </View>
      <View className="absolute left-3 right-3 top-3 flex-row">
        {isOwnListing && <Badge tone="white" icon="storefront-outline" label={t('vendors.ownListing')} />}
        {!vendor.acceptsRequests && <Badge tone="white" icon="call-outline" label={t('vendors.phoneOnly')} />}
      </View>
    </PressableCard>
  );
});
