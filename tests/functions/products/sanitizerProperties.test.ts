import fc from 'fast-check';

import { sanitizeDescription } from '@/functions/src/products/sanitizeDescription';
import { PROPERTY_PARAMETERS, typedText } from '@/tests/domain/inputArbitraries';

fc.configureGlobal(PROPERTY_PARAMETERS);

const ALLOWED_TAG_PATTERN =
  /<\/?(p|strong|em|u|s|h2|h3|ul|ol|li|blockquote)>|<br \/>|<\/a>|<a href="(https?:\/\/|mailto:)[^"<>]*" rel="nofollow noopener ugc">/gi;

const ALLOWED_TAGS = ['p', 'br', 'strong', 'em', 'u', 'h2', 'ul', 'ol', 'li', 'blockquote', 'a'];
const UNWRAPPED_TAGS = ['div', 'span', 'h1', 'b', 'font', 'table', 'td', 'img', 'form', 'button'];
/** A parser reads the content of these by other rules than that of an ordinary element. */
const SPECIAL_TAGS = ['script', 'style', 'textarea', 'title', 'xmp', 'iframe', 'svg', 'math'];

const attribute = fc.constantFrom(
  '',
  ' href="https://example.com/?a=1&amp;b=2"',
  ' href="HTTPS://example.com/&quot;><script>"',
  " href='mailto:mira@example.com' target=_blank",
  ' href="javascript:alert(1)"',
  ' href="&#x6a;ava\tscript:alert(1)"',
  ' href="data:text/html,a"',
  ' href="//example.com"',
  ' onclick="alert(1)" style="color:red"',
);

/** Start and end tags in any order, so also unclosed and crossed ones. */
function createTag(names: string[]) {
  const name = fc.mixedCase(fc.constantFrom(...names));
  return fc.oneof(
    fc.tuple(name, attribute).map(([tagName, attributes]) => `<${tagName}${attributes}>`),
    name.map((tagName) => `</${tagName}>`),
  );
}

function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

const syntax = fc.constantFrom('<', '>', '"', '&', '&lt;', '&#60;', '<!--', '-->', '<![CDATA[');
// 20 parts cannot exceed the limit of nesting.
const malformedHtml = fc
  .array(
    fc.oneof(
      { arbitrary: createTag(ALLOWED_TAGS), weight: 4 },
      createTag([...UNWRAPPED_TAGS, ...SPECIAL_TAGS]),
      syntax,
      typedText,
    ),
    { maxLength: 20, size: 'max' },
  )
  .map((parts) => parts.join(''));

test('the output has no markup outside the allowlist', () => {
  fc.assert(
    fc.property(malformedHtml, (html) => {
      expect(sanitizeDescription(html).replace(ALLOWED_TAG_PATTERN, '')).not.toMatch(/[<>]/);
    }),
  );
});

test('sanitizing the output again changes nothing', () => {
  fc.assert(
    fc.property(malformedHtml, (html) => {
      const sanitizedHtml = sanitizeDescription(html);
      expect(sanitizeDescription(sanitizedHtml)).toBe(sanitizedHtml);
    }),
  );
});

test('the text between ordinary tags is kept in order', () => {
  const tag = createTag([...ALLOWED_TAGS, ...UNWRAPPED_TAGS]);
  const text = fc.oneof(typedText, syntax).map(escapeText);
  fc.assert(
    fc.property(fc.array(fc.tuple(tag, text), { maxLength: 20, size: 'max' }), (parts) => {
      const sanitizedHtml = sanitizeDescription(parts.flat().join(''));

      const expectedText = parts.map(([, partText]) => partText).join('');
      expect(sanitizedHtml.replace(ALLOWED_TAG_PATTERN, '')).toBe(expectedText);
    }),
  );
});
