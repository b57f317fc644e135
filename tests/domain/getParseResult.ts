import type * as z from 'zod';

import { getValidationCode } from '@/domain/validation';

/** Returns the parsed value, or the validation code if `schema` refuses `input`. */
export function getParseResult(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  return result.success ? result.data : { code: getValidationCode(result.error.issues) };
}
