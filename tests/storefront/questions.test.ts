import { messageSchema } from '@/domain/inquiry';
import type { ServerContext } from '@/functions/src/context';
import { callAction } from '@/tests/support/server/callAction';
import { askQuestion } from '@/tests/support/server/moderationFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { createBuyerStorefront } from './createBuyerStorefront';
import { BASE_URL, createTestStorefront } from './createTestStorefront';
import { findFormUrl, listInputValues, readText } from './readHtml';

async function listMessageTexts({ firestore }: ServerContext): Promise<string[]> {
  const { docs } = await firestore.collectionGroup('messages').get();
  return docs.map((snapshot) => messageSchema.parse(snapshot.data()).text).sort();
}

/** A signed-in buyer with the form open. */
async function openQuestionForm() {
  const storefront = await createBuyerStorefront();
  const { client, product } = storefront;
  const path = `/-/ask/${product.id}`;
  const hiddenFields = listInputValues((await client.get(path)).html, 'hidden');
  const sendQuestion = (text: string) => client.post(path, [...hiddenFields, ['text', text]]);
  return { ...storefront, sendQuestion };
}

test('the product page links to the form', async () => {
  const { client, product } = await createTestStorefront();

  expect((await client.get(`/mira/p/${product.id}`)).html).toContain(
    `href="${BASE_URL}/-/ask/${product.id}"`,
  );
});

test('a question reaches the thread', async () => {
  const { context, sendQuestion } = await openQuestionForm();

  await sendQuestion(' Is it in C?\r\nThanks ');

  expect(await listMessageTexts(context)).toEqual(['Is it in C?\nThanks']);
});

test('the confirmation says that the reply arrives in the app', async () => {
  const { client, sendQuestion } = await openQuestionForm();

  const { location } = await sendQuestion('Is it in C?');

  expect((await client.get(location)).html).toContain('The reply arrives in the Madang app');
});

test.each([
  ['the same text', 'First', ['First']],
  ['other text', 'Second', ['First', 'Second']],
])('a form that is submitted again with %s sends each text once', async (_name, text, expected) => {
  const { context, sendQuestion } = await openQuestionForm();
  await sendQuestion('First');

  await sendQuestion(text);

  expect(await listMessageTexts(context)).toEqual(expected);
});

describe('a question that was written before the sign-in', () => {
  const text = '질'.repeat(5_000);

  async function signInAfterWriting() {
    const { context, client, product } = await createTestStorefront();
    const { email, password } = await createUser(context);
    const signInUrl = (await client.post(`/-/ask/${product.id}`, { text })).location;
    return { client, formUrl: (await client.post(signInUrl, { email, password })).location };
  }

  test('is back in the form afterwards', async () => {
    const { client, formUrl } = await signInAfterWriting();

    expect((await client.get(formUrl)).html).toContain(`>${text}</textarea>`);
  });

  test('outlasts a change of account', async () => {
    const { client, formUrl } = await signInAfterWriting();

    await client.post(findFormUrl((await client.get(formUrl)).html, 'Change'));

    expect((await client.get(formUrl)).html).toContain(`>${text}</textarea>`);
  });

  test('leaves the form once it is sent', async () => {
    const { client, formUrl } = await signInAfterWriting();

    await client.post(formUrl, { text });

    expect((await client.get(formUrl)).html).not.toContain(text);
  });
});

test.each([
  ['blank', ' ', 'Write your question.'],
  ['too long', '질'.repeat(5_001), 'Use at most 5,000 characters. You wrote 5,001.'],
])('a question that is %s gets its message', async (_name, text, message) => {
  const { sendQuestion } = await openQuestionForm();

  expect(readText((await sendQuestion(text)).html)).toContain(message);
});

test('a blocked buyer is told, and keeps the text', async () => {
  const { context, seller, buyer, product, sendQuestion } = await openQuestionForm();
  const inquiryId = await askQuestion(context, buyer, product);
  await callAction(context, seller, 'setUserBlocked', { inquiryId, isBlocked: true });

  const { html } = await sendQuestion('Hello again');

  expect(readText(html)).toContain(
    'You can’t send messages to this creator. Your question Hello again',
  );
});

test('a creator cannot ask about their own product', async () => {
  const { client, seller, sendQuestion } = await openQuestionForm();
  await client.signIn(seller);

  expect((await sendQuestion('Hello')).html).toContain('This is your own product');
});
