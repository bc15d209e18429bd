import i18next, { t } from 'i18next';

import type { ErrorResponse } from '@/types/api';

/** A failed request. `status` is null when no response of the API arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: ErrorResponse['fieldErrors'];

  constructor(
    readonly status: number | null,
    { code, message, fieldErrors }: ErrorResponse,
  ) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export type Refusal = Pick<ErrorResponse, 'code' | 'message'>;

/** The translation of the refusal's `code`, or else the server's message. */
export function getRefusalMessage({ code, message }: Refusal): string {
  const translation: unknown = i18next.getResource(i18next.language, 'translation', `errors.${code}`);
  return typeof translation === 'string' ? translation : message;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getRefusalMessage(error) : t('errors.internal_error');
}

/** The server's message for one field of the request, or else the message of the whole error. */
export function getFieldErrorMessage(error: unknown, fieldName: string): string {
  return (error instanceof ApiError && error.fieldErrors[fieldName]) || getErrorMessage(error);
}
