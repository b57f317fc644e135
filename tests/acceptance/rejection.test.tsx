import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import { createPendingProduct, createSeller, findProductRow } from '../support/app/productScreens';

test('check 4: the creator sees the reason of a rejection and can resubmit', async () => {
  const seller = await createSeller();
  const { title } = await createPendingProduct(seller);
  await createTestPhone().launchApp({ user: await server.createStaff() });
  await pressControl(/Sell/, 'tab');
  await pressControl(/Staff tools/);
  await pressControl(/Review Queue/);
  await pressControl(new RegExp(title));

  await pressControl('Reject');
  await fillField('Reason', 'Missing file');
  await pressControl('Reject product');
  await screen.findByText(`Rejected: ${title}`);

  await createTestPhone().launchApp({ user: seller });
  await pressControl(/Sell/, 'tab');
  await pressControl(/Products/);
  expect(await findProductRow(title)).toHaveTextContent(/Rejected/);
  expect(screen.getByText('Missing file')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resubmit' })).toBeEnabled();
});
