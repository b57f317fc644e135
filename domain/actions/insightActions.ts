import * as z from 'zod';

import type { ActionTable } from './actionContract';
import {
  blockTapsSchema,
  insightDayCountSchema,
  insightsSchema,
  salesOverviewSchema,
} from '../insights';

/** Each returns the caller's own figures. An account without a page gets zeros. */
export const insightActions = {
  /** The last `OVERVIEW_DAY_COUNT` days. It reads no order and no count. */
  getSalesOverview: { access: 'user', input: z.object({}), output: salesOverviewSchema },
  getInsights: {
    access: 'user',
    input: z.object({ dayCount: insightDayCountSchema }),
    output: insightsSchema,
  },
  /** The last `OVERVIEW_DAY_COUNT` days. */
  getBlockTaps: { access: 'user', input: z.object({}), output: blockTapsSchema },
} as const satisfies ActionTable;
