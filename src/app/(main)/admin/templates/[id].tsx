import { EntryLoader } from '@/components/admin/forms/EntryLoader';
import { TemplateForm } from '@/components/admin/forms/TemplateForm';
import { useTemplates } from '@/hooks/useAdmin';

export default function AdminTemplateScreen() {
  return <EntryLoader section="templates" listQuery={useTemplates()} Form={TemplateForm} />;
}
