import type * as NodeModules from './nodeModules';

const { nodeModules } = globalThis as unknown as { nodeModules: typeof NodeModules };

export const { server } = nodeModules;
export const network = nodeModules.createTestNetwork();
