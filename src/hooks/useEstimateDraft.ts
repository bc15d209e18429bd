import { type Dispatch, useReducer } from 'react';

import { areDraftsEqual, type DraftAction, type EstimateDraft, reduceDraft } from '@/domain/estimateDraft';

type EditAction = DraftAction | { type: 'clearEdits' };

export interface EstimateDraftState {
  draft: EstimateDraft;
  hasChanges: boolean;
  dispatch: Dispatch<EditAction>;
}

/** Until the user edits, the draft follows `baseDraft`, which changes when another device's edit arrives. */
export function useEstimateDraft(baseDraft: EstimateDraft): EstimateDraftState {
  const [editedDraft, dispatch] = useReducer(
    (draft: EstimateDraft | null, action: EditAction) =>
      action.type === 'clearEdits' ? null : reduceDraft(draft ?? baseDraft, action),
    null,
  );
  return {
    draft: editedDraft ?? baseDraft,
    hasChanges: editedDraft !== null && !areDraftsEqual(editedDraft, baseDraft),
    dispatch,
  };
}
