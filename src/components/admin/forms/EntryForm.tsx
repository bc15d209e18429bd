import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { DiscardChangesGuard } from '@/components/layout/DiscardChangesGuard';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { Notice } from '@/components/ui/Notice';
import { type Entry, type EntryWrite, isArchived, type Section, setArchived } from '@/domain/admin/sections';
import { useSaveEntry } from '@/hooks/useAdmin';
import { ApiError } from '@/services/apiError';
import { playSuccessHaptic } from '@/services/haptics';
import { navigateBack } from '@/services/navigation';
import { showFailure, showToast } from '@/services/toast';

import { FieldViewsContext } from '../fields/FieldAnchor';
import { openEntryForm } from '../navigation';
import { type EntryAction, EntryFooter } from './EntryFooter';
import { useErrorScroll } from './useErrorScroll';

interface EntryFormProps<S extends Section, Values extends FieldValues> {
  section: S;
  /** Undefined when the form creates an entry. */
  entry: Entry<S> | undefined;
  form: UseFormReturn<Values, unknown, EntryWrite<S>>;
  /** Replaces the server's English message for a field that passes the form's schema but can still be refused. */
  refusalMessages?: Partial<Record<FieldPath<Values>, string>>;
  children: ReactNode;
}

/** The screen around every admin form's fields: it saves, archives, restores and reports errors. */
export function EntryForm<S extends Section, Values extends FieldValues>({
  section,
  entry,
  form,
  refusalMessages,
  children,
}: EntryFormProps<S, Values>) {
  const { t } = useTranslation();
  // A retry reuses the ID, so a save whose response was lost creates no duplicate.
  const [id] = useState(() => entry?.id ?? randomUUID());
  const saving = useSaveEntry(section, id);
  const [lastAction, setLastAction] = useState<EntryAction | null>(null);
  const { errors, isDirty, isSubmitting, submitCount } = form.formState;
  const { scrollRef, contentRef, fieldViews } = useErrorScroll(submitCount, Object.keys(errors));

  useEffect(() => {
    if (saving.isSuccess) navigateBack();
  }, [saving.isSuccess]);

  function showSaveError(error: unknown) {
    const isVisibleField = (name: string): name is FieldPath<Values> => fieldViews.has(name);
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    const refusedNames = Object.keys(fieldErrors).filter(isVisibleField);
    for (const name of refusedNames) {
      form.setError(name, { message: refusalMessages?.[name] ?? fieldErrors[name] });
    }
    if (refusedNames.length === 0) showFailure(error);
  }

  function announceSuccess(action: EntryAction) {
    const openAction = { label: t('admin.form.open'), onPress: () => openEntryForm(section, id) };
    playSuccessHaptic();
    showToast(t(`admin.form.done.${action}`), action === 'create' ? openAction : undefined);
  }

  function submitForm(action: EntryAction) {
    Keyboard.dismiss();
    setLastAction(action);
    const changesStatus = action === 'archive' || action === 'restore';
    void form.handleSubmit((body) =>
      saving
        .mutateAsync(changesStatus ? setArchived(body, action === 'archive') : body)
        .then(() => announceSuccess(action), showSaveError),
    )();
  }

  return (
    <Screen
      header={<TopBar title={t(`admin.sections.${section}.${entry ? 'edit' : 'new'}`)} />}
      offlineMessage={t('admin.offline')}
    >
      <ScreenScroll ref={scrollRef} className="px-5 pt-1">
        <View ref={contentRef} collapsable={false} className="gap-3.5">
          {entry && isArchived(entry) && (
            <Notice tone="amber" icon="archive" message={t('admin.form.archivedNotice')} />
          )}
          <FieldViewsContext value={fieldViews}>{children}</FieldViewsContext>
        </View>
      </ScreenScroll>
      <EntryFooter
        section={section}
        entry={entry}
        hasChanges={isDirty}
        pendingAction={isSubmitting || saving.isSuccess ? lastAction : null}
        onSubmit={submitForm}
      />
      <DiscardChangesGuard hasChanges={isDirty && !saving.isSuccess} />
    </Screen>
  );
}
