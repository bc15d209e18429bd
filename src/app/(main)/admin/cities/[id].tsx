import { CityForm } from '@/components/admin/forms/CityForm';
import { EntryLoader } from '@/components/admin/forms/EntryLoader';
import { useCities } from '@/hooks/useCatalog';

export default function AdminCityScreen() {
  return <EntryLoader section="cities" listQuery={useCities()} Form={CityForm} />;
}
