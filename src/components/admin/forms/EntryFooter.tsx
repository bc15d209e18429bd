import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type Entry, isArchivable, isArchived, type Section } from '@/domain/admin/sections';
import { useIsOffline } from '@/hooks/useIsOffline';

export type EntryAction = 'create' | 'update' | 'archive' | 'restore';

interface EntryFooterProps {
  section: Section;
  entry: Entry | undefined;
  hasChanges: boolean;
  pendingAction: EntryAction | null;
  onSubmit: (action: EntryAction) => void;
}

export function EntryFooter({ section, entry, hasChanges, pendingAction, onSubmit }: EntryFooterProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const saveAction = entry ? 'update' : 'create';
  const statusAction = entry && isArchived(entry) ? 'restore' : 'archive';
  const getButtonState = (action: EntryAction) => ({
    busy: pendingAction === action,
    disabled: pendingAction === null ? isOffline : pendingAction !== action,
  });
  const messageKey = section === 'vendors' || section === 'templates' ? section : 'catalog';
  const archiveMessage = t(`admin.form.archiveMessage.${messageKey}`);

  return (
    <Footer>
      {entry && isArchivable(section) && (
        <Button
          variant="secondary"
          label={t(`admin.form.${statusAction}`)}
          onPress={() => (statusAction === 'archive' ? setIsConfirmingArchive(true) : onSubmit(statusAction))}
          {...getButtonState(statusAction)}
        />
      )}
      <Button
        label={entry ? t('admin.form.saveChanges') : t(`admin.sections.${section}.add`)}
        onPress={() => onSubmit(saveAction)}
        className="flex-1"
        {...getButtonState(saveAction)}
      />
      {isConfirmingArchive && (
        <ConfirmSheet
          title={t('admin.form.archiveTitle', {
            name: entry && 'name' in entry ? entry.name : t('admin.template.this'),
          })}
          message={hasChanges ? `${archiveMessage} ${t('admin.form.archiveSavesChanges')}` : archiveMessage}
          confirmLabel={t('admin.form.archive')}
          onConfirm={() => {
            setIsConfirmingArchive(false);
            onSubmit('archive');
          }}
          onClose={() => setIsConfirmingArchive(false)}
        />
      )}
    </Footer>
  );
}
