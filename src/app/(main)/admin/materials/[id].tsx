import { EntryLoader } from '@/components/admin/forms/EntryLoader';
import { MaterialForm } from '@/components/admin/forms/MaterialForm';
import { useMaterials } from '@/hooks/useCatalog';

export default function AdminMaterialScreen() {
  return <EntryLoader section="materials" listQuery={useMaterials()} Form={MaterialForm} />;
}
