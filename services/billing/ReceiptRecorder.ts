import { createStore } from 'zustand/vanilla';

import type { ActionOutput } from '@/domain/actions';
import type { Receipt } from '@/domain/billing';
import { type ErrorCode, getErrorCode } from '@/domain/errors';

import type { BillingService } from '../BillingService';
import type { CrashReporter } from '../CrashReporter';
import type { DispatchAction } from '../DispatchAction';

export type RecordStatus = ActionOutput<'recordPurchase'>['status'];

interface RecorderDependencies {
  billingService: BillingService;
  dispatchAction: DispatchAction;
  crashReporter: CrashReporter;
}

/** The server would refuse the receipt again, so these are not retried on a timer. */
const REFUSAL_CODES: ErrorCode[] = ['receipt-invalid', 'receipt-other-account'];

function excludeReceipt(receipts: Receipt[], { token }: Receipt): Receipt[] {
  return receipts.filter((receipt) => receipt.token !== token);
}

/**
 * Sends the store's receipts to the server, for the signed-in account. It persists nothing: the
 * store keeps a transaction until it is finished, and the server counts each receipt once.
 */
export class ReceiptRecorder {
  /** `delayedReceipts` failed to reach the server, and `replayReceipts` sends them again. */
  readonly state = createStore<{ delayedReceipts: Receipt[] }>(() => ({ delayedReceipts: [] }));

  constructor(private readonly dependencies: RecorderDependencies) {}

  /** Finishes the transaction only once the server has recorded it. */
  async recordReceipt(receipt: Receipt): Promise<RecordStatus> {
    const { billingService, dispatchAction } = this.dependencies;
    const { status } = await dispatchAction('recordPurchase', { receipt });
    if (status !== 'pending') {
      // After a failure the transaction stays unfinished, and the next replay finishes it.
      await billingService.finishTransaction(receipt).catch(this.reportUnexpectedError);
    }
    return status;
  }

  /** Rejects only if the server refuses `receipt`. */
  async recordOrDelayReceipt(receipt: Receipt): Promise<RecordStatus | 'delayed'> {
    try {
      const status = await this.recordReceipt(receipt);
      this.setDelayed(receipt, false);
      return status;
    } catch (error) {
      const isRefused = REFUSAL_CODES.includes(getErrorCode(error));
      this.setDelayed(receipt, !isRefused);
      if (isRefused) throw error;
      this.reportUnexpectedError(error);
      return 'delayed';
    }
  }

  /** Records the delayed and the unfinished receipts, and returns those granted. Never rejects. */
  async replayReceipts(): Promise<Receipt[]> {
    const unfinishedReceipts = await this.dependencies.billingService
      .listUnfinishedReceipts()
      .catch(this.reportUnexpectedError);
    const receipts = [...this.state.getState().delayedReceipts, ...(unfinishedReceipts ?? [])];
    const receiptsByToken = new Map(receipts.map((receipt) => [receipt.token, receipt]));

    const grantedReceipts: Receipt[] = [];
    for (const receipt of receiptsByToken.values()) {
      // A refused receipt stays unfinished, for the account that paid for it.
      const status = await this.recordOrDelayReceipt(receipt).catch(() => 'refused');
      if (status === 'granted') grantedReceipts.push(receipt);
    }
    return grantedReceipts;
  }

  private setDelayed(receipt: Receipt, isDelayed: boolean): void {
    const otherReceipts = excludeReceipt(this.state.getState().delayedReceipts, receipt);
    this.state.setState({
      delayedReceipts: isDelayed ? [...otherReceipts, receipt] : otherReceipts,
    });
  }

  private readonly reportUnexpectedError = (error: unknown): undefined => {
    if (getErrorCode(error) === 'unexpected') this.dependencies.crashReporter.reportError(error);
  };
}
