import type { TFunction } from 'i18next';
import { type InferType, object, string } from 'yup';

import type { Estimate, Vendor } from '@/types/api';

import { SURFACES } from './enums';
import { parseRupees } from './numbers';
import { parseMobileNumber } from './phoneNumber';
import { TIMELINES } from './quotes';
import { createTextSchema } from './textSchema';
import { filterVendorLines } from './vendors';

const MIN_DESCRIPTION_LENGTH = 20;
const MAX_TEXT_LENGTH = 1000;
const MAX_CONTACT_TIME_LENGTH = 100;
const MAX_REPLY_AMOUNT_INR = 1_000_000_000;

/** The output's `mobileNumber` is `+91XXXXXXXXXX`, or empty. */
export function createRequestSchema(t: TFunction) {
  return object({
    description: createTextSchema(t, { minLength: MIN_DESCRIPTION_LENGTH, maxLength: MAX_TEXT_LENGTH }),
    estimateId: string().nullable().defined(),
    timeline: string().oneOf(TIMELINES).required(),
    contactTime: createTextSchema(t, { maxLength: MAX_CONTACT_TIME_LENGTH }),
    mobileNumber: string()
      .defined()
      .transform((text: string) => parseMobileNumber(text) ?? text.trim())
      .test(
        'mobileNumber',
        t('quotes.form.invalidMobile'),
        (text) => text === '' || parseMobileNumber(text) !== null,
      ),
  });
}

export type RequestFormValues = InferType<ReturnType<typeof createRequestSchema>>;

function findAmountError(t: TFunction, text: string): string | null {
  const amountInr = parseRupees(text);
  if (amountInr === null) return t('quotes.reply.invalidAmount');
  if (amountInr < 1 || amountInr > MAX_REPLY_AMOUNT_INR) return t('quotes.reply.amountOutOfRange');
  return null;
}

/** The output's `amount` is the whole rupees in ASCII digits, without grouping. */
export function createReplySchema(t: TFunction) {
  return object({
    amount: string()
      .defined()
      .transform((text: string) => String(parseRupees(text) ?? text))
      .test('amount', (text, { createError }) => {
        const message = findAmountError(t, text);
        return message === null || createError({ message });
      }),
    note: createTextSchema(t, { minLength: 0, maxLength: MAX_TEXT_LENGTH }),
  });
}

export type ReplyFormValues = InferType<ReturnType<typeof createReplySchema>>;

export function createDeclineSchema(t: TFunction) {
  return object({ reason: createTextSchema(t, { minLength: 0, maxLength: MAX_TEXT_LENGTH }) });
}

/** A description that names the estimate's materials in the vendor's categories. Empty when there are none. */
export function draftDescription(t: TFunction, estimate: Estimate | undefined, vendor: Vendor): string {
  if (!estimate) return '';
  const lines = filterVendorLines(vendor, estimate.lines);
  const work = SURFACES.flatMap((surface) => {
    const materialNames = lines.filter((line) => line.surface === surface).map((line) => line.materialName);
    if (materialNames.length === 0) return [];
    return t(`quotes.form.draftLine.${surface}`, {
      materials: materialNames.join(t('quotes.form.draftAnd')),
    });
  });
  if (work.length === 0) return '';
  return t('quotes.form.draft', {
    roomName: t(`enums.roomName.${estimate.roomType}`),
    work: work.join(', '),
  });
}
