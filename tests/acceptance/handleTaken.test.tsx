import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

/** Both platforms run this check, and the dev seed also has the handle. */
async function ensureHandleIsTaken(handle: string): Promise<void> {
  await server.createSeller({ handle }).catch((error: unknown) => {
    expect(error).toMatchObject({ code: 'handle-unavailable' });
  });
}

test('check 1: a taken handle typed in another case is unavailable and cannot be saved', async () => {
  await ensureHandleIsTaken('mira');
  await createTestPhone().launchApp({ user: await server.createUser() });
  await pressControl('Sell', 'tab');
  await pressControl('Start selling');

  await fillField('Handle', 'Mira');

  expect(await screen.findByText('Handle unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
