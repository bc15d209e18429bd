import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { type EstimateContent, MAX_ESTIMATE_NAME_LENGTH } from '@/domain/estimate';
import { countCharacters } from '@/domain/textSchema';
import { useEstimateActions, useShareEstimate } from '@/hooks/useEstimateActions';
import { showFailure } from '@/services/toast';
import type { Estimate } from '@/types/api';

import { CreateEstimateSheet } from './CreateEstimateSheet';

interface EstimateMenuProps {
  estimate: Estimate;
  /** The figures on screen, which Duplicate and Share use. Null while the form is invalid. */
  content: EstimateContent | null;
  isOpen: boolean;
  onClose: () => void;
  onDuplicated: (copyId: string) => void;
  /** Called just before the record disappears. */
  onDelete?: () => void;
}

function appendWithinLimit(name: string, suffix: string): string {
  return [...name].slice(0, MAX_ESTIMATE_NAME_LENGTH - countCharacters(suffix)).join('') + suffix;
}

/** Keep it mounted after `onClose`: an action opens its own sheet once the menu has closed. */
export function EstimateMenu({
  estimate,
  content,
  isOpen,
  onClose,
  onDuplicated,
  onDelete,
}: EstimateMenuProps) {
  const { t } = useTranslation();
  const { saveEstimate, deleteEstimate } = useEstimateActions();
  const sharing = useShareEstimate();
  const [sheet, setSheet] = useState<'duplicate' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);

  function confirmDeletion(): void {
    closeSheet();
    onDelete?.();
    deleteEstimate(estimate).catch(showFailure);
  }

  const contentActions: SheetAction[] = content
    ? [
        {
          icon: 'copy-outline',
          label: t('estimates.menu.duplicate'),
          caption: t('estimates.menu.duplicateCaption'),
          onPress: () => setSheet('duplicate'),
        },
        {
          icon: 'share-outline',
          label: t('estimates.menu.share'),
          onPress: () => sharing.mutate({ ...content, name: estimate.name }),
        },
      ]
    : [];

  return (
    <>
      {isOpen && (
        <ActionSheet
          title={estimate.name}
          actions={[
            ...contentActions,
            { icon: 'pencil-outline', label: t('common.rename'), onPress: () => setSheet('rename') },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              destructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
          onClose={onClose}
        />
      )}
      {sheet === 'duplicate' && content && (
        <CreateEstimateSheet
          title={t('estimates.menu.duplicateTitle')}
          initialName={appendWithinLimit(estimate.name, t('estimates.menu.copySuffix'))}
          content={content}
          onCreated={onDuplicated}
          onClose={closeSheet}
        />
      )}
      {sheet === 'rename' && (
        <NameSheet
          title={t('estimates.menu.renameTitle')}
          initialName={estimate.name}
          maxLength={MAX_ESTIMATE_NAME_LENGTH}
          onSubmit={(name) => saveEstimate({ ...estimate, name })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('estimates.menu.deleteTitle')}
          message={t('estimates.menu.deleteMessage', { name: estimate.name })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
