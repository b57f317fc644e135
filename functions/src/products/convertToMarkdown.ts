import TurndownService from 'turndown';

const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;
const WORD_JOINER = '\u2060';

/**
 * CommonMark ignores a delimiter that has punctuation inside and a letter outside, as in
 * `**"중요"**합니다`. An invisible character between the delimiter and the punctuation prevents it.
 */
function createDelimiterRule(tagName: 'strong' | 'em' | 's', delimiter: string) {
  return {
    filter: tagName,
    replacement(content: string) {
      // A delimiter cannot span a line break at its edge, so each line is wrapped by itself.
      return content.replace(/\S(.*\S)?/g, (line) => {
        const prefix = /^[\p{L}\p{N}]/u.test(line) ? '' : WORD_JOINER;
        const suffix = /[\p{L}\p{N}]$/u.test(line) ? '' : WORD_JOINER;
        return `${delimiter}${prefix}${line}${suffix}${delimiter}`;
      });
    },
  };
}

const converter = new TurndownService({ headingStyle: 'atx', bulletListMarker: '-' })
  .addRule('strong', createDelimiterRule('strong', '**'))
  .addRule('emphasis', createDelimiterRule('em', '*'))
  .addRule('strikethrough', createDelimiterRule('s', '~~'));

// The default escaping misses entities, tables, autolinks, `~~` and `1)`.
converter.escape = (text) => text.replace(ASCII_PUNCTUATION, '\\$&');

/** `html` must be sanitized. Markdown has no underline, so underlined text becomes plain. */
export function convertToMarkdown(html: string): string {
  return converter.turndown(html);
}
