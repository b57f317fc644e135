/** A phone's multiline input grows with its text, and a browser's `textarea` does not by default. */
export function registerTextAreaSizing(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, styleSheet];
}
