import { shallow } from 'zustand/shallow';

/** Compares objects by their fields, because applying a queued write copies its block or page. */
export function hasEqualProps<Props extends object>(previous: Props, next: Props): boolean {
  return (Object.keys(next) as (keyof Props)[]).every((key) => shallow(previous[key], next[key]));
}
