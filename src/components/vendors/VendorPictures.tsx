import { clsx } from 'clsx';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { selectSampleMaterials } from '@/domain/vendors';
import { useMaterials } from '@/hooks/useCatalog';
import type { Vendor } from '@/types/api';

interface VendorPicturesProps {
  vendor: Vendor;
  /** Size and corner radius. */
  className: string;
  fullSize?: boolean;
}

/** The vendor's image, or else materials of its categories side by side. */
export function VendorPictures({ vendor, className, fullSize = false }: VendorPicturesProps) {
  const materials = useMaterials().data ?? [];
  const samples = vendor.imageUrl ? [] : selectSampleMaterials(vendor, materials);
  return (
    <View className={clsx('flex-row gap-[3px] overflow-hidden', className)}>
      {(samples.length > 0 ? samples : [vendor]).map(({ imageUrl, thumbnailUrl }, index) => (
        <Picture
          key={index}
          // A single picture spans the card, which is wider than a thumbnail.
          source={fullSize || samples.length < 2 ? imageUrl : thumbnailUrl}
          placeholderUrl={thumbnailUrl}
          className="flex-1"
        />
      ))}
    </View>
  );
}
