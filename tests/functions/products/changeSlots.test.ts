import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import type { Product } from '@/domain/product';
import type { Slot, SlotChanges } from '@/domain/slot';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  addSlots,
  createProduct,
  createSlotDraft,
  getOwner,
} from '@/tests/support/server/productFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
const NOW = new Date('2030-01-01T00:00:00Z');
const AFTER_SLOT = new Date('2030-01-04T00:00:00Z');
let product: Product;
let slot: Slot;

beforeEach(async () => {
  context.clock.setCurrentTime(NOW);
  const slots = [{ capacity: 3, hoursAhead: 48 }];
  product = await createProduct(context, await createSeller(context), { type: 'booking', slots });
  slot = (await listSlots(context, product.id))[0]!;
});

function changeSlots(changes: SlotChanges, target = product) {
  return callAction(context, getOwner(target), 'changeSlots', { productId: target.id, changes });
}

async function bookSlot() {
  const { userId: buyerId } = await createUser(context);
  return purchaseProduct(context, { buyerId, productId: product.id, slotId: slot.id });
}

async function listSlotIds() {
  return (await listSlots(context, product.id)).map(({ id }) => id);
}

test('one call creates and deletes slots', async () => {
  const draft = createSlotDraft(context, { hoursAhead: 72 });

  await changeSlots({ [slot.id]: null, added: draft });

  expect(await listSlots(context, product.id)).toEqual([
    { ...draft, id: 'added', productId: product.id, ownerId: product.ownerId, booked: 0 },
  ]);
});

test('a slot without bookings can be moved', async () => {
  await changeSlots({ [slot.id]: { ...slot, startsAt: AFTER_SLOT } });

  expect(await listSlots(context, product.id)).toEqual([{ ...slot, startsAt: AFTER_SLOT }]);
});

test('a replay after a booking keeps the booking', async () => {
  await bookSlot();

  await changeSlots({ [slot.id]: slot, absent: null });

  expect(await listSlots(context, product.id)).toEqual([{ ...slot, booked: 1 }]);
});

test('a capacity change keeps a concurrent booking', async () => {
  await Promise.all([bookSlot(), changeSlots({ [slot.id]: { ...slot, capacity: 5 } })]);

  expect(await listSlots(context, product.id)).toMatchObject([{ capacity: 5, booked: 1 }]);
});

test.each([null, { startsAt: AFTER_SLOT }, { capacity: 1 }])(
  'the change %j of a slot with two bookings is refused',
  async (changes) => {
    await bookSlot();
    await bookSlot();

    const result = changeSlots({ [slot.id]: changes && { ...slot, ...changes } });

    await expect(result).rejects.toMatchObject({ code: 'slot-booked' });
    expect(await listSlots(context, product.id)).toEqual([{ ...slot, booked: 2 }]);
  },
);

test('a refused change does not undo the others', async () => {
  await bookSlot();

  const result = changeSlots({
    [slot.id]: null,
    added: createSlotDraft(context, { hoursAhead: 72 }),
  });

  await expect(result).rejects.toMatchObject({ code: 'slot-booked' });
  expect(await listSlotIds()).toEqual([slot.id, 'added']);
});

test('a queued call skips the changes whose time has passed, and applies the rest', async () => {
  await bookSlot();
  const changes = {
    [slot.id]: null,
    past: createSlotDraft(context, { hoursAhead: 24 }),
    future: createSlotDraft(context, { hoursAhead: 96 }),
  };
  context.clock.setCurrentTime(AFTER_SLOT);

  await changeSlots(changes);

  expect(await listSlotIds()).toEqual([slot.id, 'future']);
});

test('a product of another type is refused', async () => {
  const membership = await createProduct(context, getOwner(product), { type: 'membership' });

  await expect(changeSlots({ added: slot }, membership)).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('more than 4,000 changes are refused', async () => {
  const changes = Object.fromEntries(Array.from({ length: 4_001 }, (_, index) => [index, null]));

  await expect(changeSlots(changes)).rejects.toMatchObject({ code: 'invalid-input' });
});

describe('with 1,000 future slots', () => {
  beforeEach(() =>
    addSlots(
      context,
      product,
      Array.from({ length: 999 }, () => ({ hoursAhead: 96 })),
    ),
  );

  test('another slot is refused', async () => {
    await expect(addSlots(context, product, [{}])).rejects.toMatchObject({
      code: 'too-many-slots',
    });
  });

  test('one of two concurrent calls adds slot 1,000, and the other is refused', async () => {
    await changeSlots({ [slot.id]: null });

    const results = await Promise.allSettled([
      addSlots(context, product, [{}]),
      addSlots(context, product, [{}]),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a slot can be replaced', async () => {
    await expect(changeSlots({ [slot.id]: null, added: slot })).resolves.toBeNull();
  });

  test('a slot can be added once another has passed', async () => {
    context.clock.setCurrentTime(AFTER_SLOT);

    await expect(addSlots(context, product, [{}])).resolves.toHaveLength(1);
  });
});
