import type { LoadedChapter } from './loadChapter';

function createStyleElement(css: string): HTMLStyleElement {
  return Object.assign(document.createElement('style'), { textContent: css });
}

/** Replaces the document's body and book styles. Returns the function that releases the chapter. */
export function showChapter(chapter: LoadedChapter, path: string): () => void {
  const { body, stylesheets, fixedWidth, resources } = chapter;
  const styleElements = stylesheets.map(createStyleElement);
  document.head.append(...styleElements);
  document.body.replaceWith(body);
  document.documentElement.classList.toggle('reader-fixed-layout', fixedWidth !== null);
  document.documentElement.style.setProperty('--reader-fixed-width', String(fixedWidth ?? ''));

  async function loadImage(image: HTMLElement | SVGElement) {
    const url = await resources.getUrl(image.dataset.source ?? '', path);
    if (url) image.setAttribute(image.localName === 'img' ? 'src' : 'href', url);
    delete image.dataset.source;
  }

  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target } of entries.filter(({ isIntersecting }) => isIntersecting)) {
        observer.unobserve(target);
        // WebKit does not observe an element inside an SVG, so the whole SVG is observed.
        for (const image of [target, ...target.querySelectorAll('image')])
          if (image.hasAttribute('data-source')) void loadImage(image as HTMLElement | SVGElement);
      }
    },
    { root: document, rootMargin: '150%' },
  );
  for (const element of body.querySelectorAll('img, svg')) observer.observe(element);

  return () => {
    observer.disconnect();
    resources.release();
    for (const element of styleElements) element.remove();
  };
}
