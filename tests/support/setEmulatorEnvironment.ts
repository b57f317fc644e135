import { emulatorEnvironment } from '@/dev/emulatorEnvironment';

Object.assign(process.env, emulatorEnvironment);
