import { reconcileCheckouts } from '@/functions/src/checkout/reconcileCheckouts';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';

import { createMember, createTime, type Member } from './createMember';
import { interruptStep, type Moment, simulateCrash, type Step } from '../checkout/interruptStep';

/** Runs the job on the renewal day, and runs `interrupt` before or after `step`. */
function runInterruptedJob(
  { context }: Member,
  moment: Moment,
  step: Step,
  interrupt: () => Promise<unknown>,
) {
  context.clock.setCurrentTime(createTime('2027-02-28'));
  return renewMemberships(interruptStep(context, moment, step, interrupt));
}

async function crashJob(member: Member, moment: Moment, step: Step) {
  await expect(runInterruptedJob(member, moment, step, simulateCrash)).rejects.toThrow(
    'failed for 1',
  );
}

async function getOutcome({ countRecords, getEntitlement }: Member) {
  const { charges, orders, reservations } = await countRecords();
  return { charges, orders, reservations, activeUntil: (await getEntitlement())?.activeUntil };
}

const RENEWED = { charges: 2, orders: 2, reservations: 0, activeUntil: createTime('2027-04-03') };
const RENEWED_AND_CANCELLED = { ...RENEWED, activeUntil: createTime('2027-03-31') };
const CANCELLED = { charges: 1, orders: 1, reservations: 0, activeUntil: createTime('2027-02-28') };

test.each([
  ['after', 'commit 1'],
  ['before', 'authorizeWithBillingKey'],
  ['after', 'authorizeWithBillingKey'],
  ['before', 'getPaymentStatus'],
  ['after', 'getPaymentStatus'],
  ['after', 'commit 2'],
  ['before', 'capturePayment'],
  ['after', 'capturePayment'],
  ['after', 'commit 3'],
] as const)('a crash %s %s ends in one renewal', async (moment, step) => {
  const member = await createMember();
  await crashJob(member, moment, step);

  await reconcileCheckouts(member.context);

  expect(await getOutcome(member)).toEqual(RENEWED);
});

test.each([
  ['before', 'authorizeWithBillingKey'],
  ['before', 'capturePayment'],
  ['after', 'capturePayment'],
] as const)('a second run %s %s ends in one renewal', async (moment, step) => {
  const member = await createMember();

  await runInterruptedJob(member, moment, step, () => renewMemberships(member.context));

  expect(await getOutcome(member)).toEqual(RENEWED);
});

test('an attempt that expires is repeated, and is not reported as a decline', async () => {
  const member = await createMember();
  await crashJob(member, 'after', 'authorizeWithBillingKey');

  await member.runJobOn('2027-03-01', '2027-03-01');

  expect(await getOutcome(member)).toEqual(RENEWED);
  expect(await member.listBuyerNotifications()).toEqual([]);
});

test('a reserved renewal is not captured after access has ended', async () => {
  const member = await createMember();
  await crashJob(member, 'before', 'capturePayment');

  await member.runJobOn('2027-05-01');

  expect(await getOutcome(member)).toMatchObject({ charges: 1, orders: 1, reservations: 0 });
});

test.each([
  ['before', 'authorizeWithBillingKey', 'no charge', CANCELLED],
  ['after', 'getPaymentStatus', 'no charge', CANCELLED],
  ['before', 'capturePayment', 'a paid month', RENEWED_AND_CANCELLED],
  ['after', 'capturePayment', 'a paid month', RENEWED_AND_CANCELLED],
] as const)('a cancellation %s %s ends in %s', async (moment, step, _name, expectedOutcome) => {
  const member = await createMember();

  await runInterruptedJob(member, moment, step, member.cancelMembership);

  expect(await getOutcome(member)).toEqual(expectedOutcome);
});

test.each([
  ['before', 'no charge', CANCELLED],
  ['after', 'a paid month', RENEWED_AND_CANCELLED],
] as const)(
  'a cancellation that follows a crash %s the capture ends in %s',
  async (moment, _name, expectedOutcome) => {
    const member = await createMember();
    await crashJob(member, moment, 'capturePayment');
    await member.cancelMembership();

    await reconcileCheckouts(member.context);

    expect(await getOutcome(member)).toEqual(expectedOutcome);
  },
);
