import DOMPurify from 'dompurify';

import { parseMarkup } from './bookMarkup';
import { ChapterResources } from './ChapterResources';
import { createCssLoader } from './convertCss';
import type { Book } from './openBook';

/** Besides scripts, frames, `meta` and `link`, which DOMPurify removes by default. */
const FORBIDDEN_TAGS = [
  'style',
  'form',
  'input',
  'audio',
  'video',
  'source',
  'track',
  'area',
  'dialog',
];
const FORBIDDEN_ATTRIBUTES = ['srcset', 'background', 'download', 'contenteditable'];

export interface LoadedChapter {
  /** A link has its target in `data-href`, and an image its source in `data-source`. */
  body: HTMLElement;
  stylesheets: string[];
  /** The page width of a fixed-layout book, in CSS pixels. */
  fixedWidth: number | null;
  resources: ChapterResources;
}

const ADDRESS_ATTRIBUTES = ['href', 'xlink:href', 'src'];

/**
 * Moves the address of a link or an image to a data attribute, from which the browser requests and
 * opens nothing. Any other element loses its address, except an SVG reference within the chapter.
 */
function detachAddress(element: HTMLElement | SVGElement): void {
  const address = ADDRESS_ATTRIBUTES.map((name) => element.getAttribute(name)).find(Boolean);
  for (const name of ADDRESS_ATTRIBUTES) element.removeAttribute(name);
  if (!address) return;
  if (element.matches('a')) {
    element.setAttribute('href', '#');
    element.dataset.href = address;
  } else if (element.matches('img, image')) element.dataset.source = address;
  else if (element instanceof SVGElement && address.startsWith('#'))
    element.setAttribute('href', address);
}

function sanitizeBody(source: Document): HTMLElement {
  // A spine item can also be an SVG document, which has no body.
  const body = DOMPurify.sanitize(source.querySelector('body') ?? source.documentElement, {
    RETURN_DOM: true,
    ALLOW_DATA_ATTR: false,
    // Engraved notation and formulas draw each glyph with it.
    ADD_TAGS: ['use'],
    FORBID_TAGS: FORBIDDEN_TAGS,
    FORBID_ATTR: FORBIDDEN_ATTRIBUTES,
  }) as HTMLElement;
  body.querySelectorAll<HTMLElement | SVGElement>('*').forEach(detachAddress);
  return body;
}

function getViewportWidth(source: Document): number | null {
  const viewport = source.querySelector('meta[name="viewport"]')?.getAttribute('content') ?? '';
  return Number(/\bwidth\s*=\s*(\d+)/.exec(viewport)?.[1]) || null;
}

/** Reads the chapter at `path` and its stylesheets. Its images are read when they are shown. */
export async function loadChapter(book: Book, path: string): Promise<LoadedChapter> {
  const source = parseMarkup(await book.archive.readText(path));
  const resources = new ChapterResources(book.archive);
  const { convertRules, convertStylesheet, loadStylesheet } = createCssLoader(
    book.archive,
    resources,
  );

  const stylesheets: string[] = [];
  const selector = 'style, link[rel~="stylesheet" i]:not([rel~="alternate" i])';
  for (const element of source.querySelectorAll(selector)) {
    const href = element.getAttribute('href');
    const loading = href
      ? loadStylesheet(href, path)
      : convertStylesheet(element.textContent, path);
    stylesheets.push(...(await loading));
  }
  for (const element of source.querySelectorAll('[style]'))
    element.setAttribute('style', await convertRules(element.getAttribute('style') ?? '', path));
  const fixedWidth = book.isFixedLayout ? getViewportWidth(source) : null;
  return { body: sanitizeBody(source), stylesheets, fixedWidth, resources };
}
