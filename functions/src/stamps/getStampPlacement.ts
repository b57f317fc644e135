import { degrees, type PDFPage, type PDFPageDrawPageOptions } from '@cantoo/pdf-lib';

const A4_WIDTH = 595;
/** Office printers leave about 12 points at each edge blank. Footers start at about 28. */
const EDGE_MARGIN = 13;
/** Keeps the text at 6 points or more on a small page. */
const MIN_SCALE = 0.75;

/** A viewer shows the part of the crop box that is inside the media box. */
function getVisibleBox(page: PDFPage) {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  return {
    left: Math.max(...boxes.map(({ x }) => x)),
    bottom: Math.max(...boxes.map(({ y }) => y)),
    right: Math.min(...boxes.map(({ x, width }) => x + width)),
    top: Math.min(...boxes.map(({ y, height }) => y + height)),
  };
}

/** Returns the page as displayed: its size, and the coordinates of its bottom left corner. */
function getDisplayedFrame(page: PDFPage) {
  const { left, bottom, right, top } = getVisibleBox(page);
  const [width, height] = [right - left, top - bottom];
  const angle = ((page.getRotation().angle % 360) + 360) % 360;
  switch (angle) {
    case 90:
      return { angle, x: right, y: bottom, width: height, height: width };
    case 180:
      return { angle, x: right, y: top, width, height };
    case 270:
      return { angle, x: left, y: top, width: height, height: width };
    default:
      return { angle: 0, x: left, y: bottom, width, height };
  }
}

/** Centres the stamp in the bottom margin of `page` as displayed, in proportion to its size. */
export function getStampPlacement(page: PDFPage, stampWidth: number): PDFPageDrawPageOptions {
  const frame = getDisplayedFrame(page);
  const pageScale = Math.max(Math.min(frame.width, frame.height) / A4_WIDTH, MIN_SCALE);
  const scale = Math.min(pageScale, frame.width / (stampWidth + 2 * EDGE_MARGIN));
  const leftOffset = (frame.width - stampWidth * scale) / 2;
  const bottomOffset = EDGE_MARGIN * scale;

  const radians = (frame.angle * Math.PI) / 180;
  return {
    x: frame.x + leftOffset * Math.cos(radians) - bottomOffset * Math.sin(radians),
    y: frame.y + leftOffset * Math.sin(radians) + bottomOffset * Math.cos(radians),
    xScale: scale,
    yScale: scale,
    rotate: degrees(frame.angle),
  };
}
