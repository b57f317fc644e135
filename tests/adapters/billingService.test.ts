import { createUnavailableBillingService } from '@/services/billing/createUnavailableBillingService';

import { testBillingServiceContract } from './billingServiceContract';
import { type FakesServer, startFakesServer } from '../dev/startFakesServer';
import { createTestBilling } from '../support/app/createTestBilling';

describe('the fake', () => {
  let server: FakesServer;

  beforeAll(async () => {
    server = await startFakesServer();
  });
  afterAll(() => server.stop());

  testBillingServiceContract(() => {
    const { service, sheet, customerId } = createTestBilling(server.url);
    return {
      service,
      restartService: () => createTestBilling(server.url, customerId).service,
      setNextDecision: (decision) => sheet.askPurchaseDecision.mockResolvedValueOnce(decision),
    };
  });
});

describe('the release adapter', () => {
  const service = createUnavailableBillingService('google-play');

  test('sells nothing', async () => {
    await expect(service.purchase('basic_monthly', 'account-token')).rejects.toMatchObject({
      code: 'billing-unavailable',
    });
  });

  test('has nothing to replay at launch', async () => {
    expect(await service.listUnfinishedReceipts()).toEqual([]);
  });
});
