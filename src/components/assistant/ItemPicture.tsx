import { Picture } from '@/components/ui/Picture';
import type { CatalogItem } from '@/hooks/useCatalogItems';

export function ItemPicture({ item, className }: { item: CatalogItem; className: string }) {
  const fit = item.itemType === 'plant' ? 'cutout' : 'cover';
  return <Picture source={item.thumbnailUrl} fit={fit} className={className} />;
}
