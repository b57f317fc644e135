import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import type { TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { launchEditorWithLinks, listSavedLabels } from '../support/app/launchEditor';

const LABEL_PATTERN = /^Link \d+$/;

const arbitraryStep = fc.record({
  type: fc.constantFrom(
    'add',
    'rename',
    'moveUp',
    'moveDown',
    'delete',
    'disconnect',
    'connect',
    'restart',
  ),
  rowIndex: fc.nat(5),
});
type Step = typeof arbitraryStep extends fc.Arbitrary<infer Value> ? Value : never;

function listShownLabels(): string[] {
  return screen.queryAllByText(LABEL_PATTERN).map(({ props }) => props.children);
}

async function editBlock({ type, rowIndex }: Step, newLabel: string): Promise<void> {
  const labels = listShownLabels();
  const label = labels[rowIndex % labels.length];
  if (label === undefined || type === 'add') {
    await pressControl('Add a block');
    await pressControl('Link');
  } else if (type === 'rename') {
    await pressControl(label);
  } else {
    const row = screen.getByRole('button', { name: label });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: type } });
    return;
  }
  await fillField('Label', newLabel);
  await pressControl('Done');
}

async function runStep(phone: TestPhone, step: Step, newLabel: string): Promise<void> {
  if (step.type === 'disconnect' || step.type === 'connect') {
    phone.setOnline(step.type === 'connect');
  } else if (step.type === 'restart') {
    await phone.launchApp({ url: '/editor' });
    await screen.findByRole('button', { name: 'Add a block' });
  } else {
    await editBlock(step, newLabel);
  }
}

// The queue's own property test runs hundreds of sequences. These run on the real screen and server.
test.each([1, 2, 3])(
  'random edits, disconnections and restarts end with the server equal to the screen (seed %i)',
  async (seed) => {
    const { seller, phone } = await launchEditorWithLinks('Link 1', 'Link 2', 'Link 3');
    await phone.waitUntilCached('Link 3');

    const steps = fc.sample(fc.noBias(arbitraryStep), { seed, numRuns: 20 });
    for (const [index, step] of steps.entries()) {
      await runStep(phone, step, `Link ${100 + index}`);
    }
    phone.setOnline(true);

    const savedLabels = await listSavedLabels(seller);
    await waitFor(() => expect(listShownLabels()).toEqual(savedLabels));
  },
);
