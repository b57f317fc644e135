import type * as Pdfjs from 'pdfjs-dist';

// pdf.js is an ES module that Jest cannot transform, so Node's own loader loads it.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
const pdfjs = requireWithNode('pdfjs-dist/legacy/build/pdf.mjs') as typeof Pdfjs;

type Matrix = [number, number, number, number, number, number];

/** A run of text on a page as displayed, in points from its top left corner. */
interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  isUpright: boolean;
}

async function readPage(document: Pdfjs.PDFDocumentProxy, pageNumber: number) {
  const page = await document.getPage(pageNumber);
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const runs = items
    .filter((item) => 'str' in item)
    .map((item): TextRun => {
      const matrix = pdfjs.Util.transform(transform, item.transform) as Matrix;
      const [scaleX, skewY, , , left, baseline] = matrix;
      const isUpright = scaleX > 0 && Math.abs(skewY) < 0.001;
      return { text: item.str, left, right: left + item.width, baseline, isUpright };
    });
  return { width, height, runs, text: runs.map(({ text }) => text).join('') };
}

/** Reads each page with pdf.js, the library of the app's viewer. */
export async function extractPdfText(content: Uint8Array) {
  const document = await pdfjs.getDocument({ data: new Uint8Array(content), verbosity: 0 }).promise;
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, index) => readPage(document, index + 1)),
  );
  await document.destroy();
  return pages;
}
