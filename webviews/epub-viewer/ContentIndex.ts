/** An image counts as this many characters. */
const IMAGE_LENGTH = 200;

interface Segment {
  node: Text | Element;
  start: number;
  length: number;
}

function getSegmentLength(node: Node): number {
  if (node instanceof Text) return node.data.trimEnd().length;
  return node instanceof HTMLImageElement || node instanceof SVGSVGElement ? IMAGE_LENGTH : 0;
}

/** Returns the rectangle of the segment's content from `offset` to its end. */
function measureSegment({ node, start, length }: Segment, offset: number): DOMRect {
  const skippedLength = Math.max(offset - start, 0);
  if (node instanceof Element) {
    const { x, y, width, height } = node.getBoundingClientRect();
    const skippedHeight = (height * skippedLength) / length;
    return new DOMRect(x, y + skippedHeight, width, height - skippedHeight);
  }
  const range = new Range();
  range.setStart(node, skippedLength);
  range.setEnd(node, length);
  return range.getBoundingClientRect();
}

/** Addresses a chapter's content by character offset, which no text size or screen changes. */
export class ContentIndex {
  readonly length: number;
  readonly #segments: Segment[] = [];

  constructor(body: HTMLElement) {
    const walker = document.createTreeWalker(body);
    let start = 0;
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const segment = { node: node as Text | Element, start, length: getSegmentLength(node) };
      if (segment.length === 0 || measureSegment(segment, start).height === 0) continue;
      this.#segments.push(segment);
      start += segment.length;
    }
    this.length = start;
  }

  /** Returns the distance from the top of the viewport to the content at `offset`. */
  getTop(offset: number): number {
    const segment = this.#segments.findLast(({ start }) => start <= offset);
    return segment ? measureSegment(segment, offset).top : 0;
  }

  /** Returns the first offset whose content starts at or below `top`, by binary search. */
  findOffset(top: number): number {
    let [low, high] = [0, Math.max(this.length - 1, 0)];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.getTop(middle) >= top) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
