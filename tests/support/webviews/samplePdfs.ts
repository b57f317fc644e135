import { createPdf, createStreamObject, type PdfPage } from './createPdf';

export const BLUE_PAGE: PdfPage = { content: '0 0 1 rg 0 0 200 300 re f' };

/** Each sample fills its page with one 8 × 8 image. */
function createImagePdf(dictionaryEntries: string, data: Buffer): Buffer {
  const entries = `/Subtype /Image /Width 8 /Height 8 ${dictionaryEntries}`;
  return createPdf(
    [{ content: '200 0 0 300 0 0 cm /I Do', resources: '/XObject << /I 5 0 R >>' }],
    {
      objects: [createStreamObject(entries, data)],
    },
  );
}

export function createBlackJbig2Pdf(): Buffer {
  const pageInformation = '00000000 30 00 01 00000013 00000008 00000008 00000000 00000000 00 0000';
  const genericRegion = '00000001 26 00 01 00000016 00000008 00000008 00000000 00000000 00 01';
  // MMR coding: a run of 0 white and 8 black pixels, then seven rows equal to the row above.
  const rows = '26a2fffe';
  const hex = `${pageInformation}${genericRegion}${rows}`.replaceAll(' ', '');
  return createImagePdf(
    '/ColorSpace /DeviceGray /BitsPerComponent 1 /Filter /JBIG2Decode',
    Buffer.from(hex, 'hex'),
  );
}

export function createRedJpeg2000Pdf(): Buffer {
  // Encoded by OpenJPEG 2.5.
  const codestream =
    '/0//UQAvAAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAADBwEBBwEBBwEB/1IADAAAAAEBAwQEAAH/XAANQEBISFBISFBISFD/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAAAhAAH/k8+0CAdfgN+ACACAgICAgICAgID/2Q==';
  return createImagePdf(
    '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /JPXDecode',
    Buffer.from(codestream, 'base64'),
  );
}

/** Shows "악보" in a font that is not embedded and whose encoding is a predefined Korean CMap. */
export function createKoreanPdf(): Buffer {
  const font = `<< /Type /Font /Subtype /Type0 /BaseFont /HYGoThic-Medium /Encoding /KSCms-UHC-H
    /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HYGoThic-Medium
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Korea1) /Supplement 1 >>
    /FontDescriptor << /Type /FontDescriptor /FontName /HYGoThic-Medium /Flags 6 >> >>] >>`;
  const content = 'BT /F1 80 Tf 20 150 Td <BEC7BAB8> Tj ET';
  return createPdf([{ content, resources: '/Font << /F1 5 0 R >>' }], { objects: [font] });
}
