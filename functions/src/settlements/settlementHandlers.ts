import { listDuePayouts } from './listDuePayouts';
import { recordPayout } from './recordPayout';
import { completeTransfer, takeOverTransfer } from './transferUpdates';

export const settlementHandlers = {
  listDuePayouts,
  recordPayout,
  takeOverTransfer,
  completeTransfer,
};
