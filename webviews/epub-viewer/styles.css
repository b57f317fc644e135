/* In a layer, a normal declaration yields to the book's CSS, and an important one overrides it. */
@layer reader {
  html {
    height: auto !important;
    margin: 0 !important;
    padding: 0 !important;
    overflow: visible !important;
    overflow-anchor: none !important;
    scroll-behavior: auto !important;
    writing-mode: horizontal-tb !important;
    background: none !important;
    font-family: system-ui, sans-serif;
    -webkit-text-size-adjust: none;
    -webkit-tap-highlight-color: transparent;
    -webkit-touch-callout: none;
  }

  html:not(.reader-fixed-layout) {
    font-size: calc(17px * var(--reader-text-scale)) !important;
    color: var(--reader-text-color);
    line-height: 1.7;
    overflow-wrap: break-word;

    &:lang(ko) {
      word-break: keep-all;
    }

    body {
      width: auto !important;
      max-width: 40rem !important;
      height: auto !important;
      margin: 0 auto !important;
      padding: 16px 24px !important;
      overflow: visible !important;
      overflow-x: clip !important;
      writing-mode: horizontal-tb !important;
    }

    :is(h1, h2, h3, h4) {
      line-height: 1.3;
    }

    h1 {
      font-size: 1.6em;
    }

    h2 {
      font-size: 1.25em;
    }

    blockquote {
      margin-inline: 1em;
    }

    a[href] {
      color: var(--reader-accent-color);
    }

    :is(img, svg) {
      max-width: 100% !important;
      object-fit: contain;
    }

    img {
      height: auto;
    }

    /* Without a size, all images of a chapter would be near the viewport, and load at once. */
    img[data-source] {
      display: inline-block;
      min-width: 1px;
      min-height: 50vh;
      visibility: hidden;
    }

    pre {
      white-space: pre-wrap !important;
    }

    table {
      display: block;
      max-width: 100% !important;
      overflow-x: auto;
    }

    &.reader-dark :is(body, body *) {
      color: var(--reader-text-color) !important;
      background-color: transparent !important;
    }

    &.reader-dark body a[href] {
      color: var(--reader-accent-color) !important;
    }

    /* Black notation on a transparent background would be invisible. */
    &.reader-dark body :is(img[src], svg) {
      background-color: Canvas !important;
    }
  }

  /* A fixed page keeps its own colours. It fits the width, and the text size enlarges all of it. */
  .reader-fixed-layout body {
    position: relative !important;
    width: calc(1px * var(--reader-fixed-width));
    margin: 0;
    background-color: Canvas;
    zoom: calc(
      var(--reader-text-scale) * var(--reader-viewport-width) / var(--reader-fixed-width)
    ) !important;
  }
}
