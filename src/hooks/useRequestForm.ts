import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/domain/phoneNumber';
import { createRequestSchema, draftDescription, type RequestFormValues } from '@/domain/quoteForms';
import { isOpenRequest } from '@/domain/quotes';
import { ApiError, getErrorMessage } from '@/services/apiError';
import { getMutationId } from '@/services/sync/mutation';
import type { Estimate, Vendor } from '@/types/api';

import { useAccount } from './useAccount';
import { useCreateQuoteRequest, useQuoteRequests } from './useQuotes';

const FIELD_NAMES = ['description', 'estimateId', 'contactTime', 'mobileNumber'] as const;

/** The request form's state. It starts with the contact details of the user's latest request. */
export function useRequestForm(vendor: Vendor, initialEstimate: Estimate | undefined) {
  const { t } = useTranslation();
  const { mutations, syncQueue } = useAccount();
  const requests = useQuoteRequests().data;
  const creation = useCreateQuoteRequest();
  // Every attempt sends the same ID, so a retry after a lost response creates no second request.
  const [requestId] = useState(randomUUID);
  const { control, handleSubmit, setError, formState } = useForm<RequestFormValues>({
    defaultValues: {
      description: initialEstimate ? draftDescription(t, initialEstimate, vendor) : '',
      estimateId: initialEstimate?.id ?? null,
      timeline: '1_to_3_months',
      contactTime: requests?.[0]?.contactTime ?? '',
      mobileNumber: formatPhoneNumber(requests?.[0]?.mobileNumber ?? ''),
    },
    resolver: yupResolver(createRequestSchema(t)),
  });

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
    // An estimate that was deleted after it was chosen already reads as none.
    const estimateId =
      syncQueue.getRecords('estimates').find(({ id }) => id === values.estimateId)?.id ?? null;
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
    submitRequest,
    /** The list can confirm a request whose response was lost. */
    isSent: creation.isSuccess || Boolean(requests?.some(({ id }) => id === requestId)),
    /** An earlier request to this vendor, because of which the server will refuse this one. */
    openRequest: requests?.find(
      (request) => request.vendor.id === vendor.id && request.id !== requestId && isOpenRequest(request),
    ),
  };
}
