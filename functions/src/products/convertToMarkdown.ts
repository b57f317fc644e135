import type TurndownService from 'turndown';

const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;
const FORMATTING_TAG_NAMES = ['STRONG', 'EM', 'S', 'U'];
/** Invisible. It separates a delimiter from a neighbor that would change its meaning. */
const WORD_JOINER = '\u2060';

/** The functions compile without the DOM types that turndown's declarations use. */
type ElementNeighbors = Record<'nextSibling' | 'parentNode', { nodeName: string } | null>;

/** CommonMark ignores a delimiter with punctuation inside and a letter outside: `**"중요"**합니다`. */
function wrapLine(line: string, delimiter: string): string {
  const prefix = /^[\p{L}\p{N}]/u.test(line) ? '' : WORD_JOINER;
  const suffix = /[\p{L}\p{N}]$/u.test(line) ? '' : WORD_JOINER;
  return `${delimiter}${prefix}${line}${suffix}${delimiter}`;
}

function createDelimiterRule(
  tagName: 'strong' | 'em' | 's',
  delimiter: string,
): TurndownService.Rule {
  return {
    filter: tagName,
    replacement(content, node: ElementNeighbors) {
      // A delimiter next to white space is text, so it encloses each trimmed line.
      const markdown = content.replace(/\S(.*\S)?/g, (line) => wrapLine(line, delimiter));
      // Adjacent delimiters would merge into one, as in `*a**b*`.
      const nextTagName = (node.nextSibling ?? node.parentNode)?.nodeName ?? '';
      return FORMATTING_TAG_NAMES.includes(nextTagName) ? markdown + WORD_JOINER : markdown;
    },
  };
}

/** `html` must be sanitized. Markdown has no underline, so underlined text becomes plain. */
export async function convertToMarkdown(html: string): Promise<string> {
  // Only posts need turndown, and loading it would slow every cold start.
  const { default: Turndown } = await import('turndown');
  const converter = new Turndown({ headingStyle: 'atx', bulletListMarker: '-' })
    .addRule('strong', createDelimiterRule('strong', '**'))
    .addRule('emphasis', createDelimiterRule('em', '*'))
    .addRule('strikethrough', createDelimiterRule('s', '~~'));
  // The default escaping misses entities, tables, autolinks, `~~` and `1)`.
  converter.escape = (text) => text.replace(ASCII_PUNCTUATION, '\\$&');
  return converter.turndown(html);
}
