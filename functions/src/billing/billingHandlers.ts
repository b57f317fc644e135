import { preparePurchase } from './preparePurchase';
import { recordPurchase } from './recordPurchase';
import { syncPlan } from './syncPlan';

export const billingHandlers = { preparePurchase, recordPurchase, syncPlan };
