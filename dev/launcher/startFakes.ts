import path from 'node:path';

import { createScriptCommand } from './processes';
import type { StackOptions } from './StackOptions';
import { startService } from './startService';
import type { Supervisor } from './supervise';

export function startFakes(supervisor: Supervisor, options: StackOptions): Promise<void> {
  const { dataDirectory, network, isWatching, isVerbose } = options;
  const watchArguments = isWatching ? ['watch', '--clear-screen=false'] : [];
  const command = createScriptCommand('fakes', [...watchArguments, 'dev/fakes/main.ts'], {
    FAKES_BIND_ADDRESS: network.bindAddress,
    FAKES_DATA_DIRECTORY: path.join(dataDirectory, 'fakes'),
  });
  return startService(supervisor, { ...command, readyPattern: /^Listening on/, isVerbose });
}
