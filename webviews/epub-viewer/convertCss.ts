import { resolveReference } from './bookMarkup';
import type { ChapterResources } from './ChapterResources';
import type { Archive } from './openArchive';

/** For all stylesheets of one chapter. */
const MAX_TOTAL_BYTES = 8 * 1024 ** 2;

const COMMENT_PATTERN = /\/\*.*?(\*\/|$)/gs;
const IMPORT_PATTERN = /@import\s*(?:url\(\s*)?(?:"([^"]*)"|'([^']*)'|([^\s"');]*))[^;]*;?/gi;
const URL_PATTERN = /(@namespace[^;]*)|url\(\s*(?:"([^"]*)"|'([^']*)'|([^\s"'()]+))\s*\)/gi;
const FONT_DECLARATION_PATTERN = /\b(font|font-size|line-height)\s*:[^;{}]*/gi;
const ABSOLUTE_SIZE_PATTERN =
  /(?<![\w.-])(?:([\d.]+)(px|pt)|((?:x+-)?(?:small|large)|medium))(?![\w-])/gi;

const REM_SIZES: Partial<Record<string, number>> = {
  px: 1 / 16,
  pt: 1 / 12,
  'xx-small': 0.6,
  'x-small': 0.75,
  small: 0.89,
  medium: 1,
  large: 1.2,
  'x-large': 1.5,
  'xx-large': 2,
  'xxx-large': 3,
};

/** Makes absolute font sizes relative to the root's, which is the reader's text size. */
function convertFontSizes(css: string): string {
  return css.replace(FONT_DECLARATION_PATTERN, (declaration) =>
    declaration.replace(
      ABSOLUTE_SIZE_PATTERN,
      (_size, count = '1', unit?: string, keyword?: string) => {
        const remSize = REM_SIZES[(unit ?? keyword ?? '').toLowerCase()] ?? 1;
        return `${Number(count) * remSize}rem`;
      },
    ),
  );
}

/** Returns the functions that turn the CSS of one chapter into stylesheets without requests. */
export function createCssLoader(archive: Archive, resources: ChapterResources) {
  const loadedPaths = new Set<string>();
  let totalBytes = 0;

  /** Converts the font sizes and URLs of a stylesheet or a `style` attribute. */
  async function convertRules(css: string, basePath: string): Promise<string> {
    const replacements = await Promise.all(
      [...css.matchAll(URL_PATTERN)].map(async ([match, namespace, ...hrefs]) => {
        if (namespace) return match;
        const url = await resources.getUrl(hrefs.join(''), basePath);
        return `url(${JSON.stringify(url ?? 'data:,')})`;
      }),
    );
    let index = 0;
    return convertFontSizes(css.replace(URL_PATTERN, () => replacements[index++] ?? ''));
  }

  /** Returns the stylesheets that `css` imports, and then its own. */
  async function convertStylesheet(css: string, basePath: string): Promise<string[]> {
    const rules = css.replace(COMMENT_PATTERN, '');
    const stylesheets: string[] = [];
    for (const [, ...hrefs] of rules.matchAll(IMPORT_PATTERN))
      stylesheets.push(...(await loadStylesheet(hrefs.join(''), basePath)));
    return [...stylesheets, await convertRules(rules.replace(IMPORT_PATTERN, ''), basePath)];
  }

  /** Skips a stylesheet that is remote, absent or already loaded. */
  async function loadStylesheet(href: string, basePath: string): Promise<string[]> {
    const path = resolveReference(href, basePath)?.path;
    if (!path || archive.getSize(path) === 0 || loadedPaths.has(path)) return [];
    loadedPaths.add(path);
    totalBytes += archive.getSize(path);
    if (totalBytes > MAX_TOTAL_BYTES) {
      throw new Error(
        `The stylesheets have ${totalBytes} bytes; the maximum is ${MAX_TOTAL_BYTES}.`,
      );
    }
    return convertStylesheet(await archive.readText(path), path);
  }

  return { convertRules, convertStylesheet, loadStylesheet };
}
