import * as z from 'zod';

import { limits } from './limits';
import type { Question } from './product';

/** `prompt` is the question as the buyer saw it. The `text` of a skipped question is empty. */
export const answerSchema = z.object({
  questionId: z.string(),
  prompt: z.string(),
  text: z.string(),
});
export type Answer = z.infer<typeof answerSchema>;

export type AnswerError = 'answer-required' | 'answer-too-long';

export interface BriefCheck {
  isValid: boolean;
  /** Whether the submitted answers were written for other questions than the current ones. */
  haveQuestionsChanged: boolean;
  /** One normalized answer for each current question, in their order. */
  answers: Answer[];
  /** The error of each entry of `answers`. */
  errors: (AnswerError | null)[];
  /** The submitted answers to questions that no longer exist. */
  orphanedAnswers: Answer[];
}

/** A browser submits each line break as CRLF, which the buyer typed as one character. */
function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

function getAnswerError(text: string, isRequired: boolean): AnswerError | null {
  if (isRequired && text === '') return 'answer-required';
  return text.length > limits.maxAnswerLength ? 'answer-too-long' : null;
}

/** Matches `submittedAnswers` to the current `questions` of a commission, and validates them. */
export function checkBrief(questions: Question[], submittedAnswers: Answer[]): BriefCheck {
  const entries = questions.map(({ id, prompt, required }) => {
    const submitted = submittedAnswers.find(({ questionId }) => questionId === id);
    const text = normalizeText(submitted?.text ?? '');
    return {
      answer: { questionId: id, prompt, text },
      error: getAnswerError(text, required),
      isCurrent: submitted && normalizeText(submitted.prompt) === normalizeText(prompt),
    };
  });
  const orphanedAnswers = submittedAnswers.filter(
    ({ questionId, text }) => text.trim() !== '' && !questions.some(({ id }) => id === questionId),
  );
  const haveQuestionsChanged =
    orphanedAnswers.length > 0 || entries.some(({ isCurrent }) => !isCurrent);

  return {
    isValid: !haveQuestionsChanged && entries.every(({ error }) => error === null),
    haveQuestionsChanged,
    answers: entries.map(({ answer }) => answer),
    errors: entries.map(({ error }) => error),
    orphanedAnswers,
  };
}
