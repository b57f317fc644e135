import * as z from 'zod';

import type { Answer } from '@/domain/brief';
import { limits } from '@/domain/limits';

import type { RequestContext } from '../../StorefrontEnv';

const textListSchema = z.array(z.string()).catch([]);
const formSchema = z.object({
  'questionId[]': textListSchema,
  'prompt[]': textListSchema,
  'answer[]': textListSchema,
});

/** Reads the fields of `BriefFields` and `HiddenAnswers`, which repeat once for each question. */
export async function readSubmittedAnswers(c: RequestContext): Promise<Answer[]> {
  const form = formSchema.parse(await c.req.parseBody());
  return form['questionId[]'].slice(0, limits.maxQuestionCount).map((questionId, index) => ({
    questionId,
    prompt: form['prompt[]'][index] ?? '',
    text: form['answer[]'][index] ?? '',
  }));
}
