import { EntryLoader } from '@/components/admin/forms/EntryLoader';
import { VendorForm } from '@/components/admin/forms/VendorForm';
import { useAdminVendors } from '@/hooks/useAdmin';

export default function AdminVendorScreen() {
  return <EntryLoader section="vendors" listQuery={useAdminVendors()} Form={VendorForm} />;
}
