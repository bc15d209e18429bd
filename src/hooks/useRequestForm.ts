import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createRequestSchema, draftDescription, type RequestFormValues } from '@/domain/quoteForms';
import { isOpenRequest } from '@/domain/quotes';
import { ApiError, getErrorMessage } from '@/services/apiError';
import { getMutationId } from '@/services/sync/mutation';
import type { Estimate, Vendor } from '@/types/api';

import { useAccount } from './useAccount';
import { useCreateQuoteRequest, useQuoteRequests } from './useQuotes';

const FIELD_NAMES = ['description', 'estimateId', 'contactTime', 'mobileNumber'] as const;

/** The request form's state. It starts with the contact time of the user's latest request. */
export function useRequestForm(vendor: Vendor, initialEstimate: Estimate | undefined) {
  const { t } = useTranslation();
  const { mutations, syncQueue } = useAccount();
  const requests = useQuoteRequests().data;
  const creation = useCreateQuoteRequest();
  // Every attempt sends the same ID, so a retry after a lost response creates no second request.
  const [requestId] = useState(randomUUID);
  const { control, handleSubmit, getValues, setValue, setError, clearErrors, formState } =
    useForm<RequestFormValues>({
      defaultValues: {
        description: draftDescription(t, initialEstimate, vendor),
        estimateId: initialEstimate?.id ?? null,
        timeline: '1_to_3_months',
        contactTime: requests?.[0]?.contactTime ?? '',
        // Not carried over: a small phone shows this field only after scrolling, so it could be disclosed unseen.
        mobileNumber: '',
      },
      resolver: yupResolver(createRequestSchema(t)),
    });

  // A refusal may no longer hold after the user has left the screen, for example to withdraw the open request.
  useFocusEffect(useCallback(() => () => clearErrors('root'), [clearErrors]));

  const findEstimate = (estimateId: string | null) =>
    syncQueue.getRecords('estimates').find(({ id }) => id === estimateId);

  /** The description follows the estimate until the user edits it. */
  function selectEstimate(estimateId: string | null): void {
    const { description, estimateId: previousId } = getValues();
    const previousDraft = draftDescription(t, findEstimate(previousId), vendor);
    const draft = draftDescription(t, findEstimate(estimateId), vendor);
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('estimateId', estimateId, options);
    // Without an estimate, the previous draft still describes the work.
    if (draft && ['', previousDraft].includes(description.trim())) setValue('description', draft, options);
  }

  /** The server takes its snapshot from its own copy. Returns whether that copy is current. */
  async function syncEstimate(estimateId: string): Promise<boolean> {
    const findUnsentEdit = () => mutations.state.getState()[getMutationId('estimates', estimateId)];
    if (findUnsentEdit()) await syncQueue.flush();
    return !findUnsentEdit();
  }

  function showRefusal(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    const fieldName = FIELD_NAMES.find((name) => fieldErrors[name]);
    if (fieldName) setError(fieldName, { message: fieldErrors[fieldName] });
    else setError('root', { message: getErrorMessage(error) });
  }

  const submitRequest = handleSubmit(async (values) => {
    // A refusal is shown only while the keyboard is closed.
    Keyboard.dismiss();
    // An estimate that was deleted after it was chosen already reads as none.
    const estimateId = findEstimate(values.estimateId)?.id ?? null;
    if (estimateId && !(await syncEstimate(estimateId))) {
      setError('root', { message: t('quotes.form.estimateNotSynced') });
      return;
    }
    const mobileNumber = values.mobileNumber || null;
    await creation
      .mutateAsync({ ...values, id: requestId, vendorId: vendor.id, estimateId, mobileNumber })
      .catch(showRefusal);
  });

  return {
    control,
    formState,
    selectEstimate,
    submitRequest,
    /** The list can confirm a request whose response was lost. */
    isSent: creation.isSuccess || Boolean(requests?.some(({ id }) => id === requestId)),
    /** An earlier request to this vendor, because of which the server will refuse this one. */
    openRequest: requests?.find(
      (request) => request.vendor.id === vendor.id && request.id !== requestId && isOpenRequest(request),
    ),
  };
}
