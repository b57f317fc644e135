import { storefrontThemes } from '../styles/themeStyles';

const { accent, onAccent } = storefrontThemes.platform;

export const logoSvg =
  `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 1024 1024'>` +
  `<rect width='1024' height='1024' rx='280' fill='${accent}'/>` +
  `<path d='M272 706V438a120 120 0 0 1 240 0V706M512 438a120 120 0 0 1 240 0V706' fill='none' ` +
  `stroke='${onAccent}' stroke-width='80' stroke-linecap='round'/></svg>`;

/** A data URL, so that the favicon costs no request. */
export const logoUrl = `data:image/svg+xml,${encodeURIComponent(logoSvg)}`;
