import { createFunctions } from '@/functions/src/createFunctions';

import { LOOPBACK_HOST } from '../addresses';
import { createDevAdapters } from './createDevAdapters';

module.exports = createFunctions(() => createDevAdapters(process.env.DEV_HOST ?? LOOPBACK_HOST));
