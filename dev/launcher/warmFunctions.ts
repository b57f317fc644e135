import { getFunctionUrl, LOOPBACK_HOST } from '../addresses';
import { LauncherError } from './LauncherError';

/** The emulator starts one worker for each concurrent request, and clients often send two. */
const WARM_FUNCTION_NAMES = [
  'dispatchAction',
  'dispatchAction',
  'serveStorefront',
  'serveStorefront',
];

async function warmFunction(functionName: string, signal: AbortSignal): Promise<void> {
  const url = getFunctionUrl(LOOPBACK_HOST, functionName);
  const response = await fetch(url, { method: 'OPTIONS', signal });
  // The emulator keeps running when the functions fail to load, and then answers like this.
  if (/^Function \S+ does not exist/.test(await response.text())) {
    throw new LauncherError(`Function ${functionName} did not load; see .local/logs/firebase.log.`);
  }
}

export async function warmFunctions(signal: AbortSignal): Promise<void> {
  await Promise.all(WARM_FUNCTION_NAMES.map((functionName) => warmFunction(functionName, signal)));
}
