import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { convertToMarkdown } from '@/functions/src/products/convertToMarkdown';

/** The parser of react-native-markdown-display. */
const parser = new MarkdownIt({ typographer: false });
const escapeHtml = (text: string) => parser.utils.escapeHtml(text);

async function renderMarkdownOf(html: string): Promise<string> {
  return parser.render(await convertToMarkdown(html)).replace(/[\n\u2060]/g, '');
}

test.each([
  '*a* **b** 2*3*4',
  '_a_ snake_case_name',
  '# a',
  '1. a',
  '1) a',
  '- a',
  '+ a',
  '> a',
  '---',
  '<b>a</b> <https://example.com>',
  '![x](https://example.com/a.png) [x](y)',
  '[x]: https://example.com',
  '~~a~~ `b` ```',
  '&amp; &#42; \\* ₩1,000',
])('the text %j stays text', async (text) => {
  const html = `<p>${escapeHtml(text)}</p>`;

  expect(await renderMarkdownOf(html)).toBe(html);
});

test.each([
  '<h2>목차 #</h2><h3>1. 시작</h3>',
  '<ul><li><p>a</p></li><li><p>b</p></li></ul>',
  '<ol><li><p>a</p></li><li><p>b</p></li></ol>',
  '<blockquote><p>a</p></blockquote>',
  '<p>a|b<br>-|-<br>===</p>',
  '<p><strong>a</strong> <em>b</em> <s>c</s></p>',
  '<p>정말<strong>&quot;중요&quot;</strong>합니다</p>',
  '<p>un<em>believ</em>able</p>',
  '<p>가<strong><em>나</em></strong>다</p>',
  '<p>Look!<a href="https://example.com/a_(b)?c=1&amp;copy=2">[a]</a></p>',
])('%s keeps its formatting', async (html) => {
  expect(await renderMarkdownOf(html)).toBe(html);
});

test('underlined text becomes plain text', async () => {
  expect(await renderMarkdownOf('<p>a<u>b</u>c</p>')).toBe('<p>abc</p>');
});

test('any sequence of formatted runs shows exactly its text', async () => {
  const run = fc.record({
    text: fc.string({
      unit: fc.constantFrom(...Array.from('a가1 *_~#![]()<&\\".`🎹')),
      minLength: 1,
      maxLength: 4,
    }),
    tagNames: fc.shuffledSubarray(['strong', 'em', 's', 'u']),
  });
  const getVisibleText = (html: string) => html.replace(/<[^>]*>|\s/g, '');

  await fc.assert(
    fc.asyncProperty(fc.array(run, { maxLength: 5 }), async (runs) => {
      const html = runs
        .map(({ text, tagNames }) =>
          tagNames.reduce((inner, tag) => `<${tag}>${inner}</${tag}>`, escapeHtml(text)),
        )
        .join('');

      expect(getVisibleText(await renderMarkdownOf(`<p>${html}</p>`))).toBe(getVisibleText(html));
    }),
    { numRuns: 200 },
  );
});
