import http from 'node:http';

import { emulatorEnvironment } from '@/dev/emulatorEnvironment';

Object.assign(process.env, emulatorEnvironment);

// While Jest blocks to transform a module, an emulator can close an idle connection unnoticed.
http.globalAgent = new http.Agent({ keepAlive: false });
