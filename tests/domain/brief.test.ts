import { checkBrief } from '@/domain/brief';

const QUESTION = { id: 'song', prompt: 'Which song?', required: true };

function createAnswer(text: string) {
  return { questionId: 'song', prompt: 'Which song?', text };
}

test.each([
  ['only white space', ' \r\n\u3000', 'answer-required'],
  ['5,000 characters', '가'.repeat(5_000), null],
  ['5,001 characters', '가'.repeat(5_001), 'answer-too-long'],
  ['5,000 characters of which half are CRLF', `${'a\r\n'.repeat(2_499)}aa`, null],
  ['5,000 syllables in NFD', '각'.normalize('NFD').repeat(5_000), null],
])('the validation of a required answer of %s', (_name, text, expectedError) => {
  expect(checkBrief([QUESTION], [createAnswer(text)]).errors).toEqual([expectedError]);
});

test('an optional question can be skipped', () => {
  expect(checkBrief([{ ...QUESTION, required: false }], [createAnswer('')]).isValid).toBe(true);
});

test('a prompt with a line break matches the CRLF that a browser submits', () => {
  const answer = { ...createAnswer('Moon River'), prompt: 'Which\r\nsong?' };

  expect(checkBrief([{ ...QUESTION, prompt: 'Which\nsong?' }], [answer]).isValid).toBe(true);
});

test('a reworded question keeps its answer, for the buyer to confirm', () => {
  const brief = checkBrief([{ ...QUESTION, prompt: 'Which key?' }], [createAnswer('Moon River')]);

  expect(brief).toMatchObject({
    isValid: false,
    haveQuestionsChanged: true,
    answers: [{ prompt: 'Which key?', text: 'Moon River' }],
  });
});

test('the answer to a removed question is returned', () => {
  const brief = checkBrief([{ ...QUESTION, id: 'key' }], [createAnswer('Moon River')]);

  expect(brief.orphanedAnswers).toEqual([createAnswer('Moon River')]);
});
