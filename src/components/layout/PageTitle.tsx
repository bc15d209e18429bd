import { Text } from '@/components/ui/Text';

/** The header of a tab's root screen. */
export function PageTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="display" className="px-5 pb-3 pt-4">
      {title}
    </Text>
  );
}
