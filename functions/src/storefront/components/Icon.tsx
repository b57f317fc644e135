/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';
import * as ionicons from 'ionicons/icons';

type KebabCase<Name extends string> = Name extends `${infer First}${infer Rest}`
  ? `${First extends Lowercase<First> ? First : `-${Lowercase<First>}`}${KebabCase<Rest>}`
  : Name;

/** The name of any Ionicon, as the app writes it: `link-outline`. */
export type IconName = KebabCase<keyof typeof ionicons>;

/** The package exports each icon as a data URL of an SVG document, under its camel-case name. */
const iconUrls: Record<string, string> = ionicons;
const SVG_PATTERN = /viewBox='(?<viewBox>[^']+)'[^>]*>(?<shapes>.*)<\/svg>$/;

export function Icon({ name, size = 22 }: { name: IconName; size?: number }) {
  const exportName = name.replace(/-(.)/g, (_match, letter: string) => letter.toUpperCase());
  const svg = SVG_PATTERN.exec(iconUrls[exportName] ?? '')?.groups;
  if (!svg) throw new Error(`Ionicons has no icon named ${name}.`);
  return (
    <svg class="icon" width={size} height={size} viewBox={svg.viewBox} aria-hidden="true">
      {raw(svg.shapes)}
    </svg>
  );
}
