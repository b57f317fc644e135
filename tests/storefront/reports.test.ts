import { callAction } from '@/tests/support/server/callAction';
import {
  getProductTarget,
  listReports,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';

import { BASE_URL, createTestStorefront } from './createTestStorefront';
import { findFormUrl, findLinkUrl, readText } from './readHtml';

const PAGE_REPORT_PATH = '/-/report/mira';

test.each(['/mira', '/mira/seller'])('%s links to the report of the page', async (path) => {
  const { client } = await createTestStorefront();

  expect(findLinkUrl((await client.get(path)).html, 'Report')).toBe(`${BASE_URL}/-/report/mira`);
});

test('a visitor who is signed out reports a product', async () => {
  const { context, client, seller, product } = await createTestStorefront();
  const productPage = await client.get(`/mira/p/${product.id}`);
  const form = await client.get(findLinkUrl(productPage.html, 'Report'));

  const { location } = await client.post(findFormUrl(form.html, 'Send report'), {
    category: 'copyright',
    details: ' My score.\r\nFrom 2024. ',
    email: ' Elena@Example.com ',
  });

  expect((await client.get(location)).html).toContain('Report sent');
  expect(await listReports(context, seller.userId)).toMatchObject([
    {
      kind: 'product',
      product: { id: product.id },
      details: 'My score.\nFrom 2024.',
      reporterEmail: 'elena@example.com',
    },
  ]);
});

test('the form is kept out of search engines', async () => {
  const { client } = await createTestStorefront();

  expect((await client.get(PAGE_REPORT_PATH)).html).toContain('name="robots" content="noindex"');
});

test.each([
  [{ category: '' }, 'Choose what’s wrong.'],
  [{ category: 'other' }, 'Tell us what happened.'],
  [{ details: '가'.repeat(3_000) }, 'Use at most 1,000 characters. You wrote 3,000.'],
  [{ email: 'elena' }, 'Enter an email'],
])('invalid report %# gets its message', async (fields, message) => {
  const { client } = await createTestStorefront();

  const { status, html } = await client.post(PAGE_REPORT_PATH, { category: 'spam', ...fields });

  expect([status, readText(html)]).toEqual([422, expect.stringContaining(message)]);
});

test('the sixth report in a minute is refused, and keeps its text as text', async () => {
  const { client } = await createTestStorefront();
  const sendReport = () =>
    client.post(PAGE_REPORT_PATH, { category: 'spam', details: '</textarea>' });
  for (let count = 0; count < 5; count += 1) await sendReport();

  const { status, html } = await sendReport();

  expect([status, html]).toEqual([429, expect.stringContaining('&lt;/textarea&gt;</textarea>')]);
});

test('a form that was opened before a change of handle still reports the page', async () => {
  const { context, client, seller } = await createTestStorefront();
  await callAction(context, seller, 'changeHandle', { handle: 'mira.piano' });

  await client.post(PAGE_REPORT_PATH, { category: 'spam' });

  expect(await listReports(context, seller.userId)).toMatchObject([{ handle: 'mira.piano' }]);
});

test('a takedown closes the reports of its product, and not those of the page', async () => {
  const { context, client, seller, product } = await createTestStorefront();
  for (const path of ['', `/${product.id}`, `/${product.id}`]) {
    await client.post(`${PAGE_REPORT_PATH}${path}`, { category: 'spam' });
  }

  await takeDownContent(context, getProductTarget(product));

  const reports = await listReports(context, seller.userId);
  expect(reports.map(({ kind, status }) => `${kind} ${status}`).sort()).toEqual([
    'page open',
    'product taken_down',
    'product taken_down',
  ]);
});
