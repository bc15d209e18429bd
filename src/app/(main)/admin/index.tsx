import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionBrowser } from '@/components/admin/list/SectionBrowser';
import { openEntryForm } from '@/components/admin/navigation';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { NEW_ENTRY_ID, type Section, SECTIONS } from '@/domain/admin/sections';

export default function AdminScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('materials');
  const addButton = (
    <IconButton
      variant="primary"
      icon="add"
      label={t(`admin.sections.${section}.add`)}
      onPress={() => openEntryForm(section, NEW_ENTRY_ID)}
    />
  );

  return (
    <Screen
      header={<TopBar title={t('admin.title')} actions={addButton} />}
      offlineMessage={t('admin.offline')}
    >
      <ChipRow
        label={t('admin.list.section')}
        options={SECTIONS.map((value) => ({ value, label: t(`admin.sections.${value}.title`) }))}
        value={section}
        onChange={setSection}
      />
      <SectionBrowser key={section} section={section} />
    </Screen>
  );
}
