import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardChangesGuard } from '@/components/layout/DiscardChangesGuard';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { calculateDraft } from '@/domain/estimateDraft';
import { useEstimateActions, useShareEstimate } from '@/hooks/useEstimateActions';
import type { EstimateDraftState } from '@/hooks/useEstimateDraft';
import { showFailure } from '@/services/toast';
import type { Estimate } from '@/types/api';

import { BreakdownSheet } from './BreakdownSheet';
import { CreateEstimateSheet } from './CreateEstimateSheet';
import { DimensionFields } from './DimensionFields';
import { EstimateFooter } from './EstimateFooter';
import { EstimateLines } from './EstimateLines';
import { EstimateMenu } from './EstimateMenu';
import { PreviewPanel } from './PreviewPanel';
import { RefreshPrices } from './RefreshPrices';
import { RoomTypeChips } from './RoomTypeChips';

type OpenSheet = { type: 'breakdown' | 'menu' } | { type: 'create'; onSaved?: (estimateId: string) => void };

interface EstimatorProps {
  /** Undefined until the first save. */
  estimate: Estimate | undefined;
  form: EstimateDraftState;
  /** The estimate disappeared during the edit, so Save creates a new one. */
  isRemoved: boolean;
  /** Asks the route to show this estimate instead: the first save, or a duplicate. */
  onCreated: (estimateId: string) => void;
  onDelete: () => void;
}

function openVendors(estimateId: string): void {
  router.navigate({ pathname: '/vendors', params: { estimateId } });
}

export function Estimator({ estimate, form, isRemoved, onCreated, onDelete }: EstimatorProps) {
  const { t } = useTranslation();
  const { saveEstimate } = useEstimateActions();
  const sharing = useShareEstimate();
  const { draft, hasChanges, dispatch } = form;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { roomType, lines } = draft;
  const content = calculateDraft(draft);
  const name = estimate?.name ?? t(`enums.roomName.${roomType}`);
  // A keystroke renders the field and the total first; the memoized preview and lines follow.
  const deferredSize = useDeferredValue(draft.lastValidSize);
  const closeSheet = () => setSheet(null);

  function showCreatedEstimate(estimateId: string): void {
    onCreated(estimateId);
    dispatch({ type: 'clearEdits' });
  }

  async function saveDraft(onSaved?: (estimateId: string) => void): Promise<void> {
    if (!content) return;
    if (!estimate) return setSheet({ type: 'create', onSaved });
    closeSheet();
    if (hasChanges) {
      await saveEstimate({ ...estimate, ...content });
      dispatch({ type: 'clearEdits' });
    }
    onSaved?.(estimate.id);
  }

  const requestQuotes = () => saveDraft(openVendors).catch(showFailure);

  return (
    <Screen
      header={
        <TopBar
          title={estimate?.name ?? t('estimates.title')}
          actions={
            <>
              <IconButton
                icon="share-outline"
                label={t('estimates.menu.share')}
                disabled={!content}
                busy={sharing.isPending}
                onPress={() => content && sharing.mutate({ ...content, name })}
              />
              {estimate && (
                <IconButton
                  icon="ellipsis-horizontal"
                  label={t('common.more')}
                  onPress={() => setSheet({ type: 'menu' })}
                />
              )}
            </>
          }
        />
      }
    >
      <ScreenScroll className="gap-2">
        <RoomTypeChips roomType={roomType} dispatch={dispatch} />
        <View className="gap-3 px-5">
          {estimate && <RefusalNotice resource="estimates" recordKey={estimate.id} />}
          {isRemoved && (
            <Notice tone="amber" icon="alert-circle" message={t('estimates.removedWhileEditing')} />
          )}
          <PreviewPanel size={deferredSize} lines={lines} estimateId={estimate?.id} />
          <DimensionFields dimensions={draft.dimensions} dispatch={dispatch} />
          {estimate && deferredSize && lines.length > 0 && (
            <RefreshPrices lines={lines} roomType={roomType} size={deferredSize} dispatch={dispatch} />
          )}
          <EstimateLines lines={lines} roomType={roomType} size={deferredSize} dispatch={dispatch} />
          {content && (
            <Button
              variant="secondary"
              icon="storefront-outline"
              label={t('estimates.getQuotes')}
              onPress={requestQuotes}
            />
          )}
        </View>
      </ScreenScroll>
      <EstimateFooter
        draft={draft}
        content={content}
        isSaved={estimate !== undefined && !hasChanges}
        onSave={() => saveDraft().catch(showFailure)}
        onOpenBreakdown={() => setSheet({ type: 'breakdown' })}
      />

      {sheet?.type === 'breakdown' && content && (
        <BreakdownSheet content={content} onGetQuotes={requestQuotes} onClose={closeSheet} />
      )}
      {sheet?.type === 'create' && content && (
        <CreateEstimateSheet
          title={t('estimates.save.title')}
          initialName={name}
          content={content}
          onCreated={(estimateId) => {
            showCreatedEstimate(estimateId);
            sheet.onSaved?.(estimateId);
          }}
          onClose={closeSheet}
        />
      )}
      {estimate && (
        <EstimateMenu
          estimate={estimate}
          content={content}
          isOpen={sheet?.type === 'menu'}
          onClose={closeSheet}
          onDuplicated={showCreatedEstimate}
          onDelete={onDelete}
        />
      )}
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
