import { updateFields } from '../support/clientWrites';
import type { Actor } from '../support/rulesEnvironment';

const PATH = 'entitlements/buyer_etudes';

export function defineEntitlementTests(): void {
  test.each<[Actor, string]>([
    ['buyer', 'allowed'],
    ['seller', 'denied'],
    ['stranger', 'denied'],
    ['staff', 'denied'],
    ['signedOut', 'denied'],
  ])("%s saving the buyer's progress is %s", async (actor, decision) => {
    expect(await updateFields(actor, PATH, { progress: { lesson: 754 } })).toBe(decision);
  });

  test.each([{ activeUntil: null }, { productId: 'sonata' }, { buyerId: 'stranger' }])(
    'the buyer cannot write %j along with the progress',
    async (fields) => {
      expect(await updateFields('buyer', PATH, { progress: {}, ...fields })).toBe('denied');
    },
  );

  test('progress that is not a map is denied', async () => {
    expect(await updateFields('buyer', PATH, { progress: 754 })).toBe('denied');
  });

  test('progress with more than 2,000 entries is denied', async () => {
    const entries = Array.from({ length: 2_001 }, (_, index) => [`lesson${index}`, 1]);

    expect(await updateFields('buyer', PATH, { progress: Object.fromEntries(entries) })).toBe(
      'denied',
    );
  });
}
