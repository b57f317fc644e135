import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** The emulator cannot list its projects, so each test process records the ones that it uses. */
const REGISTRY_DIRECTORY = join(__dirname, '../../../.local/test-projects');

/**
 * Returns the id of a new Firestore project, in which no trigger fires. It is empty, unless the
 * emulator imported saved data, which it copies into every project.
 */
export function createTestProjectId(): string {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  mkdirSync(REGISTRY_DIRECTORY, { recursive: true });
  writeFileSync(join(REGISTRY_DIRECTORY, projectId), '');
  return projectId;
}

export function listTestProjectIds(): string[] {
  return existsSync(REGISTRY_DIRECTORY) ? readdirSync(REGISTRY_DIRECTORY) : [];
}

export function clearTestProjectIds(): void {
  rmSync(REGISTRY_DIRECTORY, { recursive: true, force: true });
}
