import { LOOPBACK_HOST, ports } from '@/dev/addresses';
import { fetchOrThrow } from '@/dev/fakes/fetchOrThrow';

import { createTestContext, type TestContext } from './createTestContext';
import { createTestProjectId } from './testProjects';

/** An emulator that was started from a snapshot copies that snapshot into every new project. */
export async function createEmptyTestContext({
  projectId = createTestProjectId(),
  ...overrides
}: Partial<TestContext> & { projectId?: string } = {}) {
  const projectUrl = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}`;
  await fetchOrThrow(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
  return createTestContext({ projectId, ...overrides });
}
