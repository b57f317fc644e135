import { randomUUID } from 'node:crypto';

import { ActionError, type ErrorCode } from '@/domain/errors';
import { ReceiptRecorder } from '@/services/billing/ReceiptRecorder';
import { type BillingRequest, runBillingRequest } from '@/services/billing/runBillingRequest';

import { type FakesServer, startFakesServer } from '../dev/startFakesServer';
import { createTestBilling } from '../support/app/createTestBilling';

const PACK_PURCHASE: BillingRequest = { kind: 'purchase', productId: 'ad_credit_10000' };
const PLAN_PURCHASE: BillingRequest = { kind: 'purchase', productId: 'basic_monthly' };

let server: FakesServer;

beforeAll(async () => {
  server = await startFakesServer();
});
afterAll(() => server.stop());

function createError(code: ErrorCode): ActionError {
  return new ActionError(code, 'Injected by the test.');
}

/** A device with the fake store, and a server that grants each receipt by default. */
function createDevice() {
  const { service: billingService, sheet } = createTestBilling(server.url);
  const actions = {
    preparePurchase: jest.fn().mockResolvedValue({ accountToken: randomUUID() }),
    recordPurchase: jest.fn().mockResolvedValue({ status: 'granted' }),
  };
  const dispatchAction = jest.fn();
  dispatchAction.mockImplementation((name: keyof typeof actions) => actions[name]());
  const crashReporter = { reportError: jest.fn() };
  const recorder = new ReceiptRecorder({ billingService, dispatchAction, crashReporter });

  return {
    actions,
    billingService,
    recorder,
    sheet,
    runRequest: (request: BillingRequest) =>
      runBillingRequest({ billingService, dispatchAction, recorder }, request),
  };
}

test.each([
  ['granted', 0],
  ['inactive', 0],
  ['pending', 1],
])('the status %p leaves %p unfinished transactions', async (status, expectedCount) => {
  const { actions, billingService, runRequest } = createDevice();
  actions.recordPurchase.mockResolvedValue({ status });

  await runRequest(PLAN_PURCHASE);

  expect(await billingService.listUnfinishedReceipts()).toHaveLength(expectedCount);
});

test.each(['unreachable', 'store-unreachable', 'rate-limited', 'unexpected'] as const)(
  'after %p, a paid purchase is delayed and stays unfinished',
  async (code) => {
    const { actions, billingService, runRequest } = createDevice();
    actions.recordPurchase.mockRejectedValue(createError(code));

    expect(await runRequest(PACK_PURCHASE)).toBe('delayed');
    expect(await billingService.listUnfinishedReceipts()).toHaveLength(1);
  },
);

test('a delayed purchase is granted by the first replay only', async () => {
  const { actions, recorder, runRequest } = createDevice();
  actions.recordPurchase.mockRejectedValueOnce(createError('unreachable'));
  await runRequest(PACK_PURCHASE);

  expect(await recorder.replayReceipts()).toMatchObject([{ productId: 'ad_credit_10000' }]);
  expect(await recorder.replayReceipts()).toEqual([]);
});

test('a recorded purchase succeeds even if the store fails to finish it', async () => {
  const { billingService, runRequest } = createDevice();
  jest
    .spyOn(billingService, 'finishTransaction')
    .mockRejectedValue(createError('store-unreachable'));

  expect(await runRequest(PACK_PURCHASE)).toBe('granted');
});

test('nothing is charged while the server is unreachable', async () => {
  const { actions, runRequest, sheet } = createDevice();
  actions.preparePurchase.mockRejectedValue(createError('unreachable'));

  await expect(runRequest(PACK_PURCHASE)).rejects.toMatchObject({ code: 'unreachable' });
  expect(sheet.askPurchaseDecision).not.toHaveBeenCalled();
});

test('restoring without a subscription says that there is nothing to restore', async () => {
  expect(await createDevice().runRequest({ kind: 'restore' })).toBe('nothing-to-restore');
});

describe('on a phone whose store account holds another account’s subscription', () => {
  async function createSharedDevice() {
    const device = createDevice();
    await device.billingService.purchase('basic_monthly', randomUUID());
    device.sheet.askPurchaseDecision.mockClear();
    device.actions.recordPurchase.mockRejectedValue(createError('receipt-other-account'));
    return device;
  }

  test('a replay leaves its transaction unfinished', async () => {
    const { billingService, recorder } = await createSharedDevice();

    await recorder.replayReceipts();

    expect(await billingService.listUnfinishedReceipts()).toHaveLength(1);
  });

  test('its receipt is not delayed, which would block this account’s purchases', async () => {
    const { recorder } = await createSharedDevice();

    await recorder.replayReceipts();

    expect(recorder.state.getState().delayedReceipts).toEqual([]);
  });

  test('a plan purchase is refused before the charge', async () => {
    const { runRequest, sheet } = await createSharedDevice();

    await expect(runRequest(PLAN_PURCHASE)).rejects.toMatchObject({
      code: 'receipt-other-account',
    });
    expect(sheet.askPurchaseDecision).not.toHaveBeenCalled();
  });
});
