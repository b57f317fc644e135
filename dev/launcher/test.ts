import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { emulatorEnvironment } from '../emulatorEnvironment';
import { getChromiumPath } from '../launchChromium';
import { countTestResults, type TestCounts } from './countTestResults';
import { loopbackNetwork } from './network';
import { createScriptCommand } from './processes';
import { runCommand } from './runCommand';
import { assertStackCanStart, createTemporaryStackOptions, startBackend } from './stack';
import { supervise, type Supervisor } from './supervise';
import { warmFunctions } from './warmFunctions';

async function runJest(supervisor: Supervisor, reportPath: string): Promise<TestCounts> {
  const reportFlags = ['--json', `--outputFile=${reportPath}`];
  const exitCode = await runCommand(supervisor, {
    name: 'jest',
    executable: process.execPath,
    args: [require.resolve('jest/bin/jest'), ...reportFlags, ...process.argv.slice(2)],
    environment: emulatorEnvironment,
  });
  return countTestResults(
    existsSync(reportPath) ? readFileSync(reportPath, 'utf8') : null,
    exitCode,
  );
}

async function runTests(supervisor: Supervisor): Promise<TestCounts> {
  const chromiumPath = getChromiumPath();
  await assertStackCanStart(loopbackNetwork, { hasMetro: false });
  const options = await createTemporaryStackOptions(supervisor);
  await startBackend(supervisor, options);
  await warmFunctions(supervisor.signal);

  console.log(`Running the tests, with Chromium from ${chromiumPath}…`);
  const counts = await runJest(supervisor, path.join(options.dataDirectory, 'jest.json'));

  // The check reads the queries that the emulator has executed, and counts as one test.
  const indexCheck = createScriptCommand(
    'index check',
    ['scripts/checkFirestoreIndexes.ts'],
    emulatorEnvironment,
  );
  const hasAllIndexes = (await runCommand(supervisor, indexCheck)) === 0;
  counts[hasAllIndexes ? 'passedCount' : 'failedCount'] += 1;
  return counts;
}

async function reportTests(): Promise<void> {
  const counts = await supervise(runTests);
  if (counts === null) return;
  console.log(`${counts.passedCount} passed, ${counts.failedCount} failed`);
  if (counts.failedCount > 0) process.exitCode = 1;
}

void reportTests();
