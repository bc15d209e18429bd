import { EntryLoader } from '@/components/admin/forms/EntryLoader';
import { StyleForm } from '@/components/admin/forms/StyleForm';
import { useStyles } from '@/hooks/useCatalog';

export default function AdminStyleScreen() {
  return <EntryLoader section="styles" listQuery={useStyles()} Form={StyleForm} />;
}
