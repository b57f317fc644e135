import type * as z from 'zod';

import { getValidationCode, type ValidationCode } from '@/domain/validation';

export type FieldErrors<Field extends string> = Partial<Record<Field, ValidationCode>>;

/** Returns the code of the first issue of each of `fields`. */
export function getFieldErrors<Field extends string>({ issues }: z.ZodError, fields: Field[]) {
  const errors: FieldErrors<Field> = {};
  for (const field of fields) {
    errors[field] = getValidationCode(issues.filter(({ path }) => path[0] === field));
  }
  return errors;
}
