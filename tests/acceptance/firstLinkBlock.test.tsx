import { screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function openEditor(): Promise<void> {
  await pressControl('Sell', 'tab');
  await pressControl('Edit page');
}

test('check 2: a first link block appears at once and is still there after a restart', async () => {
  const seller = await server.createSeller();
  const phone = createTestPhone();
  await phone.launchApp({ user: seller });
  await openEditor();
  await screen.findByText('Add your first link or product');
  await pressControl('Add a block');
  await pressControl('Link');

  await fillField('Label', 'Shop');

  expect(screen.getByRole('button', { name: 'Shop' })).toBeOnTheScreen();

  await phone.launchApp();
  await openEditor();

  expect(await screen.findByRole('button', { name: 'Shop' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.listBlocks(seller.userId)).toMatchObject([{ kind: 'link', label: 'Shop' }]),
  );
});
