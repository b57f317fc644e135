import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';

const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');

export const DEV_DATA_DIRECTORY = path.join(LOCAL_DIRECTORY, 'data');
export const LOG_DIRECTORY = path.join(LOCAL_DIRECTORY, 'logs');
export const CLI_CONFIG_DIRECTORY = path.join(LOCAL_DIRECTORY, 'config');
