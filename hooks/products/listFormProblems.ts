import { listMissingFields } from '@/domain/productDraft';
import { getSlotAvailability, type Slot } from '@/domain/slot';
import type { MessageKey } from '@/i18n/createTranslator';

import {
  getFormValues,
  listInvalidFields,
  type ProductField,
  type ProductValues,
  toProductDraft,
} from './productFormValues';

/** `update` saves a product that is in review or approved. Only `draft` may be incomplete. */
export type SaveIntent = 'draft' | 'submit' | 'update';

export interface FormProblem {
  field: ProductField | 'slots';
  messageKey: MessageKey;
}

function hasOpenSlot(slots: Slot[], noticeMinutes: number): boolean {
  return slots.some((slot) => getSlotAvailability(slot, noticeMinutes, new Date()) === 'open');
}

/** Lists what prevents `intent`. While `slots` is unknown, only the server checks them. */
export function listFormProblems(
  intent: SaveIntent,
  values: ProductValues,
  slots: Slot[] | undefined,
): FormProblem[] {
  const invalidFields = listInvalidFields(values);
  const missingFields = listMissingFields(toProductDraft(values, getFormValues({}))).filter(
    ({ field }) => intent !== 'draft' && !invalidFields.some((invalid) => invalid.field === field),
  );
  const problems = [...invalidFields, ...missingFields].map(({ field, code }): FormProblem => ({
    field,
    messageKey: `validation.${code}`,
  }));

  const isSlotRequired = intent === 'submit' && values.type === 'booking';
  if (isSlotRequired && slots && !hasOpenSlot(slots, values.noticeMinutes)) {
    problems.push({ field: 'slots', messageKey: 'errors.slot-required' });
  }
  return problems;
}
