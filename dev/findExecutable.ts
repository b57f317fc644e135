import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of the first of `commands` that is on PATH, or `null`. */
export function findExecutable(...commands: string[]): string | null {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = commands.flatMap((command) =>
    directories.map((directory) => path.resolve(directory, command)),
  );
  return candidates.find((candidate) => existsSync(candidate)) ?? null;
}
