import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';

import { LOOPBACK_HOST, ports } from '@/dev/addresses';
import { createTestProjectId } from '@/tests/support/server/testProjects';

import { initialDocuments } from './documents';

/** A signed-in actor's name is also its user id. */
const ACTORS = [
  'seller',
  'buyer',
  'expiredMember',
  'stranger',
  'staff',
  'staffWithoutClaim',
  'revokedStaff',
  'deletedUser',
  'signedOut',
] as const;
export type Actor = (typeof ACTORS)[number];

const STAFF_CLAIM_HOLDERS: Actor[] = ['staff', 'revokedStaff'];

export const rulesProjectId = createTestProjectId();

let environment: RulesTestEnvironment;
const clients = new Map<Actor, Firestore>();

/** The modular functions accept the compat instance, which has a different type. */
function getFirestore(context: RulesTestContext): Firestore {
  return context.firestore() as unknown as Firestore;
}

export async function startRulesEnvironment(): Promise<void> {
  // The SDK logs a warning for every denied write.
  setLogLevel('error');
  const rules = readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: rulesProjectId,
    firestore: { host: LOOPBACK_HOST, port: ports.firestore, rules },
  });
}

export function stopRulesEnvironment(): Promise<void> {
  return environment.cleanup();
}

export async function resetDocuments(): Promise<void> {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = getFirestore(context);
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(initialDocuments)) {
      batch.set(doc(firestore, path), data);
    }
    await batch.commit();
  });
}

export function getClient(actor: Actor): Firestore {
  const existingClient = clients.get(actor);
  if (existingClient) return existingClient;

  const context =
    actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(
          actor,
          STAFF_CLAIM_HOLDERS.includes(actor) ? { staff: true } : {},
        );
  const client = getFirestore(context);
  clients.set(actor, client);
  return client;
}

export function getReference(actor: Actor, path: string) {
  return doc(getClient(actor), path);
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export async function getDecision(request: Promise<unknown>): Promise<'allowed' | 'denied'> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return 'denied';
    throw error;
  }
}

/** Sends the request as every actor, and returns the actors whom the rules allowed. */
export async function listAllowedActors(
  sendRequest: (client: Firestore) => Promise<unknown>,
): Promise<Actor[]> {
  const decisions = await Promise.all(
    ACTORS.map((actor) => getDecision(sendRequest(getClient(actor)))),
  );
  return ACTORS.filter((_, index) => decisions[index] === 'allowed');
}
