import { EntryLoader } from '@/components/admin/forms/EntryLoader';
import { PlantForm } from '@/components/admin/forms/PlantForm';
import { usePlants } from '@/hooks/useCatalog';

export default function AdminPlantScreen() {
  return <EntryLoader section="plants" listQuery={usePlants()} Form={PlantForm} />;
}
