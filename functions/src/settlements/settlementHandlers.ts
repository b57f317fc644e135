import { listDuePayouts } from './listDuePayouts';
import { recordPayout } from './recordPayout';

export const settlementHandlers = { listDuePayouts, recordPayout };
