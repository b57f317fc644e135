import { LOOPBACK_HOST, ports } from '../addresses';
import type { StackOptions } from './StackOptions';
import { startService } from './startService';
import type { Supervisor } from './supervise';

export function startMetro(supervisor: Supervisor, options: StackOptions): Promise<void> {
  const { network, isVerbose } = options;
  const hostFlag = network.bindAddress === LOOPBACK_HOST ? '--localhost' : '--lan';
  const flags = ['--dev-client', hostFlag, '--port', String(ports.metro)];
  return startService(supervisor, {
    name: 'metro',
    executable: process.execPath,
    args: [require.resolve('expo/bin/cli'), 'start', 'dev', ...flags],
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_HOST: network.host,
      REACT_NATIVE_PACKAGER_HOSTNAME: network.host,
    },
    readyPattern: /Waiting on /,
    isVerbose,
  });
}
