/** Returns the text of a page's body, with one space between elements. */
export function readText(html: string): string {
  return html
    .replace(/.*<body>/s, '')
    .replaceAll('<wbr/>', '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/ +/g, ' ');
}

function findMatch(html: string, pattern: RegExp): string {
  const match = pattern.exec(html)?.[1];
  if (match === undefined) throw new Error(`No match for ${pattern} in: ${readText(html)}`);
  return match;
}

export function findLinkUrl(html: string, label: string): string {
  return findMatch(html, new RegExp(`<a [^>]*href="([^"]+)"[^>]*>${label}</a>`));
}

/** Returns the URL of the form with the button `label`. */
export function findFormUrl(html: string, label: string): string {
  return findMatch(html, new RegExp(`<form [^>]*action="([^"]+)"(?:(?!</form>).)*>${label}`, 's'));
}

export function listInputValues(html: string, type: 'hidden' | 'radio'): [string, string][] {
  const pattern = new RegExp(`<input type="${type}" name="([^"]+)" value="([^"]*)"`, 'g');
  return [...html.matchAll(pattern)].map(([, name = '', value = '']) => [name, value]);
}
