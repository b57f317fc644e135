import { getBlockTaps } from './getBlockTaps';
import { getInsights } from './getInsights';
import { getSalesOverview } from './getSalesOverview';

export const insightHandlers = { getBlockTaps, getInsights, getSalesOverview };
