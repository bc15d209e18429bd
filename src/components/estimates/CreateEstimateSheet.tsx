import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { type EstimateContent, MAX_ESTIMATE_COUNT, MAX_ESTIMATE_NAME_LENGTH } from '@/domain/estimate';
import { useEstimateActions } from '@/hooks/useEstimateActions';

interface CreateEstimateSheetProps {
  title: string;
  initialName: string;
  content: EstimateContent;
  onCreated: (estimateId: string) => void;
  onClose: () => void;
}

/** Asks for a name and saves `content` as a new estimate, or explains the limit if the user has reached it. */
export function CreateEstimateSheet({
  title,
  initialName,
  content,
  onCreated,
  onClose,
}: CreateEstimateSheetProps) {
  const { t } = useTranslation();
  const { saveEstimate, isAtEstimateLimit } = useEstimateActions();
  // One ID per sheet, so a double tap or a retry after a storage failure makes no second estimate.
  const [id] = useState(randomUUID);
  // Read once: saving the last allowed estimate reaches the limit while this sheet is still open.
  const [isAtLimit] = useState(isAtEstimateLimit);

  if (isAtLimit) {
    return (
      <ConfirmSheet
        title={t('estimates.save.limitTitle', { maxCount: MAX_ESTIMATE_COUNT })}
        message={t('estimates.save.limitMessage')}
        confirmLabel={t('estimates.save.limitAction')}
        confirmVariant="primary"
        onConfirm={() => {
          onClose();
          router.navigate('/estimates');
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <NameSheet
      title={title}
      initialName={initialName}
      maxLength={MAX_ESTIMATE_NAME_LENGTH}
      onSubmit={(name) => saveEstimate({ ...content, id, name }).then(() => onCreated(id))}
      onClose={onClose}
    />
  );
}
