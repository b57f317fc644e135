import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { limits } from '@/domain/limits';

import { fillField, pressControl } from '../support/app/interactions';
import { launchEditorWithLinks, listSavedLabels } from '../support/app/launchEditor';
import { server } from '../support/app/nodeBridge';

async function renameLink(label: string, newLabel: string): Promise<void> {
  await pressControl(label);
  await fillField('Label', newLabel);
  await pressControl('Done');
}

/** The rules refuse every write of an account whose deletion has begun. */
async function setWritesRefused(userId: string, isRefused: boolean): Promise<void> {
  const deletedAt = isRefused ? server.context.clock.getCurrentTime() : null;
  await act(() => server.collections.users.doc(userId).update('deletedAt', deletedAt));
}

function launchFullPage() {
  const labels = Array.from({ length: limits.maxBlockCount - 2 }, (_, index) => `Link ${index}`);
  return launchEditorWithLinks('Shop', 'Blog', ...labels);
}

afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  test('shows Saving… until the server has the edit', async () => {
    const { seller } = await launchEditorWithLinks('Shop');
    await pressControl('Shop');

    await fillField('Label', 'Store');

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    expect(await listSavedLabels(seller)).toEqual(['Store']);
  });

  test('sends a burst of typing as one write, on a page of 200 blocks', async () => {
    const { seller } = await launchFullPage();
    await pressControl('Shop');
    const storedLabels: string[] = [];
    const stopListener = server.context.firestore
      .collection(`pages/${seller.userId}/blocks`)
      .orderBy('position')
      .onSnapshot(({ docs }) => storedLabels.push(docs[0]!.get('label')));
    await waitFor(() => expect(storedLabels).toEqual(['Shop']));

    jest.useFakeTimers();
    for (const text of ['S', 'St', 'Sto', 'Stor', 'Store']) {
      fireEvent.changeText(screen.getByLabelText('Label'), text);
      await act(() => jest.advanceTimersByTimeAsync(900));
    }
    jest.advanceTimersByTime(100);
    jest.useRealTimers();

    await waitFor(() => expect(storedLabels).toContain('Store'));
    stopListener();
    expect(storedLabels).toEqual(['Shop', 'Store']);
  });

  test('sends an edit on leaving the screen, without the delay', async () => {
    const { seller } = await launchEditorWithLinks('Shop');
    await pressControl('Shop');
    // The autosave timer is fake and never advances, so only a flush can send the edit.
    jest.useFakeTimers();
    fireEvent.changeText(screen.getByLabelText('Label'), 'Store');
    jest.useRealTimers();

    await pressControl('Back');

    await waitFor(async () =>
      expect(await server.listBlocks(seller.userId)).toMatchObject([{ label: 'Store' }]),
    );
  });

  test('re-renders one of 200 blocks for a keystroke, while another is also unsent', async () => {
    const { phone } = await launchFullPage();
    phone.setOnline(false);
    await renameLink('Blog', 'Blogs');
    await pressControl('Shop');
    const listLabelProps = () =>
      screen.getAllByText(/^(Shop|Blog|Link \d)/).map(({ props }) => props);
    const propsBefore = listLabelProps();

    await fillField('Label', 'Shops');

    const renderedProps = listLabelProps().filter((props) => !propsBefore.includes(props));
    expect(renderedProps.map(({ children }) => children)).toEqual(['Shops']);
  });
});

describe('an offline edit', () => {
  async function editOffline() {
    const editor = await launchEditorWithLinks('Shop');
    await editor.phone.waitUntilCached(editor.seller.handle);
    await editor.phone.waitUntilCached('Shop');
    editor.phone.setOnline(false);
    await renameLink('Shop', 'Store');
    return editor;
  }

  test('is marked Unsent and counted in the header', async () => {
    await editOffline();

    expect(screen.getByRole('button', { name: 'Store' })).toHaveTextContent(/Unsent/);
    expect(screen.getByText('1 change unsent')).toBeOnTheScreen();
  });

  test('survives a restart without a connection', async () => {
    const { phone } = await editOffline();

    await phone.launchApp({ url: '/editor' });

    expect(await screen.findByRole('button', { name: 'Store' })).toHaveTextContent(/Unsent/);
  });

  test('reaches the server after a restart and a reconnection', async () => {
    const { phone, seller } = await editOffline();
    await phone.launchApp({ url: '/editor' });
    await screen.findByText('1 change unsent');

    phone.setOnline(true);

    expect(await listSavedLabels(seller)).toEqual(['Store']);
  });
});

describe('a refused write', () => {
  async function launchWithRefusal() {
    const { seller } = await launchEditorWithLinks('Shop');
    await setWritesRefused(seller.userId, true);
    return seller;
  }

  test('is saved by Retry once the server accepts it', async () => {
    const seller = await launchWithRefusal();
    await renameLink('Shop', 'Store');
    await screen.findByText(/Not saved/);
    await setWritesRefused(seller.userId, false);

    await pressControl('Retry');

    expect(await listSavedLabels(seller)).toEqual(['Store']);
  });

  test('returns to the stored block on Discard', async () => {
    await launchWithRefusal();
    await renameLink('Shop', 'Store');

    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Shop' })).toBeOnTheScreen();
  });

  test('restores a deleted block on Keep block', async () => {
    await launchWithRefusal();
    await pressControl('Shop');
    await pressControl('Delete block');

    await pressControl('Keep block');

    expect(screen.getByRole('button', { name: 'Shop' })).toBeOnTheScreen();
  });
});
