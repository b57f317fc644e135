import { serve } from '@hono/node-server';
import * as z from 'zod';

import { ports } from '../addresses';
import { createFakesApp } from './createFakesApp';

const environment = z
  .object({ FAKES_BIND_ADDRESS: z.string(), FAKES_DATA_DIRECTORY: z.string() })
  .parse(process.env);

serve(
  {
    fetch: createFakesApp(environment.FAKES_DATA_DIRECTORY).fetch,
    hostname: environment.FAKES_BIND_ADDRESS,
    port: ports.fakes,
  },
  ({ address, port }) => console.log(`Listening on ${address}:${port}`),
);
