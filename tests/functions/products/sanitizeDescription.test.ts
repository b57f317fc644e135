import { limits } from '@/domain/limits';
import { sanitizeDescription } from '@/functions/src/products/sanitizeDescription';

const LINK_REL = 'rel="nofollow noopener ugc"';

function createNestedHtml(depth: number): string {
  return `${'<blockquote>'.repeat(depth)}악보${'</blockquote>'.repeat(depth)}`;
}

test.each([
  '<h2>목차</h2><h3>1장</h3><p><strong>a</strong><em>b</em><u>c</u><s>d</s><br />🎹</p>',
  '<ul><li><p>a</p></li></ul><ol><li>b</li></ol><blockquote>a &lt; b &amp; c</blockquote>',
  `<a href="https://example.com/?a=1&amp;b=2" ${LINK_REL}>a</a>`,
  `<a href="mailto:a@example.com" ${LINK_REL}>a</a>`,
])('%s is unchanged', (html) => {
  expect(sanitizeDescription(html)).toBe(html);
});

test.each([
  ['<p>a</p><script>alert(1)</script>', '<p>a</p>'],
  ['<p style="color:red" onclick="alert(1)">a</p>', '<p>a</p>'],
  ['<img src="x" onerror="alert(1)"><iframe src="https://example.com"></iframe>', ''],
  ['<a href="javascript:alert(1)">a</a>', 'a'],
  ['<a href="/-/sign-out">a</a>', 'a'],
  ['<a href="//example.com">a</a>', 'a'],
  ['<a>a</a><p><strong>b</strong></p>', 'a<p><strong>b</strong></p>'],
  [
    '<a href="http://example.com" rel="opener" target="_blank">a</a>',
    `<a href="http://example.com" ${LINK_REL}>a</a>`,
  ],
])('%s becomes %j', (html, expectedHtml) => {
  expect(sanitizeDescription(html)).toBe(expectedHtml);
});

test('20 levels of nesting are accepted', () => {
  expect(sanitizeDescription(createNestedHtml(20))).toBe(createNestedHtml(20));
});

test('21 levels of nesting are refused', () => {
  expect(() => sanitizeDescription(createNestedHtml(21))).toThrow(
    expect.objectContaining({ code: 'description-too-deep' }),
  );
});

test('line breaks do not count as nesting', () => {
  expect(sanitizeDescription('a<br>'.repeat(50))).toBe('a<br />'.repeat(50));
});

test('a description that escaping expands past the stored limit is refused', () => {
  expect(() => sanitizeDescription('&'.repeat(limits.maxDescriptionBytes))).toThrow(
    expect.objectContaining({ code: 'invalid-input' }),
  );
});
