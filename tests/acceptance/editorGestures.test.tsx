import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  dragRow,
  getRow,
  layOutRows,
  performRowAction,
  ROW_HEIGHT,
  swipeRow,
} from '../support/app/editorGestures';
import { launchEditorWithLinks, listSavedLabels } from '../support/app/launchEditor';

// Reanimated cannot measure in Jest. Each view that a swipe measures starts at the row's left edge.
jest
  .spyOn(
    jest.requireActual('react-native-reanimated/lib/module/platformFunctions/measure'),
    'measure',
  )
  .mockReturnValue({ pageX: 0 });

const LABELS = ['Shop', 'Blog', 'Lessons'];

async function launchWithRows() {
  const { seller } = await launchEditorWithLinks(...LABELS);
  await layOutRows(LABELS);
  return seller;
}

function listShownLabels(): string[] {
  return screen.getAllByText(/^(Shop|Blog|Lessons)$/).map(({ props }) => props.children);
}

test('a long press and a drag move a block', async () => {
  const seller = await launchWithRows();

  await dragRow('Shop', 2 * ROW_HEIGHT + 20);

  await waitFor(() => expect(listShownLabels()).toEqual(['Blog', 'Lessons', 'Shop']));
  expect(await listSavedLabels(seller)).toEqual(['Blog', 'Lessons', 'Shop']);
});

test('only a long swipe to the left deletes a block', async () => {
  const seller = await launchWithRows();

  swipeRow('Shop', -60);
  swipeRow('Blog', 200);
  swipeRow('Lessons', -200);

  await screen.findByText('Block deleted');
  expect(await listSavedLabels(seller)).toEqual(['Shop', 'Blog']);
});

test('Undo returns a swiped block to its position after the delete is sent', async () => {
  const seller = await launchWithRows();
  swipeRow('Blog', -200);
  const undoButton = await screen.findByRole('button', { name: 'Undo' });
  await screen.findByText('Saved');

  await userEvent.press(undoButton);

  expect(listShownLabels()).toEqual(LABELS);
  expect(await listSavedLabels(seller)).toEqual(LABELS);
});

test('accessibility actions move and delete blocks', async () => {
  const seller = await launchWithRows();

  performRowAction('Lessons', 'moveUp');
  performRowAction('Shop', 'moveDown');
  performRowAction('Blog', 'delete');

  expect(await listSavedLabels(seller)).toEqual(['Lessons', 'Shop']);
});

test('the first block has no action that moves it up', async () => {
  await launchWithRows();

  expect(getRow('Shop')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
    { name: 'delete', label: 'Delete block' },
  ]);
});
