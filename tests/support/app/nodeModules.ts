// AppEnvironment loads this file outside Jest's sandbox. Tests reach it through `nodeBridge.ts`.
import '../setEmulatorEnvironment';

export { createTestNetwork } from './createTestNetwork';
export { server } from './testServer';
