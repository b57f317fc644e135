import * as z from 'zod';

import { emulatorEnvironment } from '@/dev/emulatorEnvironment';
import { createFakePaymentGateway } from '@/dev/fakes/payment/createFakePaymentGateway';
import { LauncherError } from '@/dev/launcher/LauncherError';
import { loopbackNetwork } from '@/dev/launcher/network';
import { isDevStackRunning } from '@/dev/launcher/previewStack';
import {
  assertStackCanStart,
  createTemporaryStackOptions,
  startBackend,
} from '@/dev/launcher/stack';
import { supervise, type Supervisor } from '@/dev/launcher/supervise';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { createTestProjectId } from '@/tests/support/server/testProjects';

import { createCatalog } from './createCatalog';
import { listViolations } from './listViolations';
import { printOutcome } from './printOutcome';
import { readOutcome } from './readOutcome';
import { runFinalJobs } from './runFinalJobs';
import { runPurchase, type Soak } from './runPurchase';
import { startGateway } from './startGateway';
import { startWorkerPool } from './startWorkerPool';

const CONCURRENT_BUYER_COUNT = 20;
const PURCHASES_PER_KILL = 50;
const RUN_TIMEOUT_MS = 20 * 60_000;

function readPurchaseCount(): number {
  const { data } = z.coerce.number().int().min(100).default(1_000).safeParse(process.argv[2]);
  if (data) return data;
  throw new LauncherError(`The purchase count is "${process.argv[2]!}"; expected 100 or more.`);
}

async function runPurchases(soak: Soak, purchaseCount: number): Promise<void> {
  let startedCount = 0;

  async function runBuyer(): Promise<void> {
    while (startedCount < purchaseCount) {
      startedCount += 1;
      const killsWorker = startedCount % PURCHASES_PER_KILL === PURCHASES_PER_KILL / 2;
      if (startedCount % 100 === 0) console.log(`${startedCount} of ${purchaseCount} purchases…`);
      await Promise.all([runPurchase(soak), killsWorker && soak.pool.killWorker()]);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_BUYER_COUNT }, runBuyer));
}

async function runSoak(supervisor: Supervisor): Promise<void> {
  const purchaseCount = readPurchaseCount();
  AbortSignal.timeout(RUN_TIMEOUT_MS).addEventListener('abort', () =>
    supervisor.reportFailure(new LauncherError(`The soak exceeded ${RUN_TIMEOUT_MS} ms.`)),
  );
  if (await isDevStackRunning()) console.log('Adding accounts to the running "npm run dev".');
  else {
    await assertStackCanStart(loopbackNetwork, { hasMetro: false });
    await startBackend(supervisor, await createTemporaryStackOptions(supervisor));
  }
  Object.assign(process.env, emulatorEnvironment);

  const gateway = await startGateway(supervisor);
  const paymentGateway = createFakePaymentGateway(gateway.url);
  const projectId = createTestProjectId();
  const context = await createEmptyTestContext({ projectId, paymentGateway });
  supervisor.addCleanup(() => context.firestore.terminate());
  const catalog = await createCatalog(context, purchaseCount);
  const pool = await startWorkerPool(supervisor, { projectId, gatewayUrl: gateway.url });

  await runPurchases({ context, catalog, pool }, purchaseCount);
  pool.killAllWorkers();
  gateway.stopTimeouts();
  console.log('Reconciling…');
  await runFinalJobs(context, supervisor.signal);

  const outcome = await readOutcome(context, catalog, await gateway.listCharges());
  printOutcome(outcome, { ...pool.counts, gatewayTimeoutCount: gateway.getTimeoutCount() });
  const violations = listViolations(outcome);
  if (violations.length > 0) {
    throw new LauncherError([`${violations.length} violations:`, ...violations].join('\n'));
  }
  console.log('No violation.');
}

void supervise(runSoak);
