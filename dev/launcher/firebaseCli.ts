import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import devConfig from '@/firebase.dev.json';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { LOOPBACK_HOST, PROJECT_ID } from '../addresses';
import { CLI_CONFIG_DIRECTORY, LOG_DIRECTORY } from './localPaths';
import type { Network } from './network';
import type { Command } from './processes';

/** Without these, the CLI contacts Google and npm even for a `demo-` project. */
const OFFLINE_ENVIRONMENT = {
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
};

/** The default of 10 s is too short while Metro starts on the same two cores. */
const DISCOVERY_TIMEOUT_SECONDS = 120;

/** Turns off usage reports, and marks the message of the day as fetched. */
function writeCliSettings(): void {
  const directory = path.join(CLI_CONFIG_DIRECTORY, 'configstore');
  const settings = { motd: { fetched: Date.now() }, usage: false };
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'firebase-tools.json'), JSON.stringify(settings));
}

/** The CLI has no flag for the bind address, and resolves paths against the config's directory. */
function prepareConfigFile({ bindAddress }: Network): string {
  if (bindAddress === LOOPBACK_HOST) return path.join(ROOT_DIRECTORY, 'firebase.dev.json');

  const config = structuredClone(devConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) {
    config.emulators[name].host = bindAddress;
  }
  const configPath = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

export function createFirebaseCommand(args: string[], network: Network): Command {
  writeCliSettings();
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const configPath = prepareConfigFile(network);
  return {
    name: 'firebase',
    executable: 'firebase',
    args: [...args, '--project', PROJECT_ID, '--config', configPath, '--non-interactive'],
    environment: {
      ...OFFLINE_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
      DEV_HOST: network.host,
    },
    // The CLI writes its debug logs to the working directory.
    workingDirectory: LOG_DIRECTORY,
  };
}
