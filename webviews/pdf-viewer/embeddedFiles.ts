import { decodeBase64 } from '../shared/decodeBase64';

/** Reads a file that `scripts/buildWebviews.ts` has embedded in the HTML document. */
export function readEmbeddedFile(fileName: string): Uint8Array<ArrayBuffer> {
  const element = document.getElementById(fileName);
  if (!element) throw new Error(`The document does not embed the file ${fileName}.`);
  return decodeBase64(element.textContent);
}

/** Gives pdf.js its CMaps, standard fonts and image decoders without a network request. */
export class EmbeddedDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return new Promise((resolve) => resolve(readEmbeddedFile(filename)));
  }
}
