import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import {
  createSeller,
  expectStoredProduct,
  launchNewProductForm,
} from '../support/app/productScreens';

/** Opens the times of a booking with one slot of capacity 3. */
async function launchSlots({ booked }: { booked: number }) {
  const seller = await createSeller();
  const slots = [{ capacity: 3 }];
  const product = await server.createProduct(seller, { type: 'booking', status: 'draft', slots });
  const slot = (await server.listSlots(product.id))[0]!;
  await server.context.firestore.doc(`products/${product.id}/slots/${slot.id}`).update({ booked });
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: `/products/${product.id}/slots` });
  await screen.findByText(`${booked} of 3 booked`);
  return { productId: product.id, slot, phone };
}

test('a booking whose weekly series was added offline is submitted once online', async () => {
  const { seller, phone } = await launchNewProductForm('Booking');
  phone.setOnline(false);
  await fillField('Title', 'Piano lesson');
  await fillField('Price', '55000');
  await pressControl('Next');
  await fillField('Meeting link or address', 'Studio 3, Mapo');
  await pressControl(/^Times$/);
  await pressControl('Repeat weekly');
  await pressControl('Mon', 'checkbox');
  await pressControl('Thu', 'checkbox');
  await pressControl('Add 8 times');
  await pressControl('Back');

  phone.setOnline(true);
  await pressControl('Submit for review');

  await expectStoredProduct(seller, { status: 'in_review', meetingDetails: 'Studio 3, Mapo' });
});

test('a second slot with the same start is refused', async () => {
  const { slot, phone } = await launchSlots({ booked: 0 });
  phone.dateTimePicker.queueDate(slot.startsAt);
  await pressControl('Add a time');
  await pressControl('Starts');

  await pressControl('Save');

  expect(await screen.findByText('You already have a time that starts then.')).toBeOnTheScreen();
});

test('a slot can be corrected after its length was refused', async () => {
  const { productId } = await launchSlots({ booked: 0 });
  await pressControl(/0 of 3 booked/);
  await fillField('Minutes', '2');
  await pressControl('Save');
  await screen.findByText('Set a length from 5 to 1440 minutes.');

  await fillField('Minutes', '25');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await server.listSlots(productId)).toMatchObject([{ minutes: 25 }]),
  );
});

test('Undo restores a deleted slot', async () => {
  await launchSlots({ booked: 0 });
  await pressControl(/^Delete/);
  await screen.findByText('No times yet');

  await userEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('0 of 3 booked')).toBeOnTheScreen();
});

test('a booked slot cannot be deleted or moved, and says why', async () => {
  await launchSlots({ booked: 2 });

  await pressControl(/2 of 3 booked/);

  expect(await screen.findByText(/is booked, so it can't be moved or deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Delete|Starts)/ })).not.toBeOnTheScreen();
});
