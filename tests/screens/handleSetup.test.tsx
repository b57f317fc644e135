import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function openHandleSetup() {
  const phone = createTestPhone();
  await phone.launchApp({ user: await server.createUser(), url: '/handle' });
  await screen.findByLabelText('Handle');
  return phone;
}

test('the full address shows the normalized handle', async () => {
  await openHandleSetup();

  await fillField('Handle', ' @Mira.Piano');

  expect(screen.getByText(/serveStorefront\/mira\.piano$/)).toBeOnTheScreen();
});

test('a reserved word is refused with the cause', async () => {
  await openHandleSetup();

  await fillField('Handle', 'admin');

  expect(await screen.findByText('This word is reserved by Madang.')).toBeOnTheScreen();
});

test('a failed check does not read as available', async () => {
  const phone = await openHandleSetup();
  phone.setOnline(false);

  await fillField('Handle', server.createHandle());

  expect(await screen.findByText(/Couldn't check this handle/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the result for the previous input does not enable Save', async () => {
  await openHandleSetup();
  await fillField('Handle', server.createHandle());
  await screen.findByText('Handle available');

  await fillField('Handle', server.createHandle());

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saving a handle opens the empty editor', async () => {
  await openHandleSetup();
  await fillField('Handle', server.createHandle());

  await pressControl('Save');

  expect(await screen.findByText('Add your first link or product')).toBeOnTheScreen();
});

test('a handle that is taken between the check and Save becomes unavailable', async () => {
  const handle = server.createHandle();
  await openHandleSetup();
  await fillField('Handle', handle);
  await screen.findByText('Handle available');
  await server.createSeller({ handle });

  await pressControl('Save');

  expect(await screen.findByText('Handle unavailable')).toBeOnTheScreen();
});
