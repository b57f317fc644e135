import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { useReadingPosition } from '@/hooks/webviews/useReadingPosition';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import {
  launchBook,
  launchPdf,
  PDF,
  reportPage,
  waitForCommand,
} from '../support/app/launchViewer';
import { server } from '../support/app/nodeBridge';

describe('a PDF', () => {
  test('saves the page that the buyer moves to, with its time', async () => {
    const { phone, assetId, getProgress } = await launchPdf(3);

    reportPage(phone, 5);

    const expectedProgress = { [assetId]: 5, [`${assetId}:savedAt`]: expect.any(Number) };
    await waitFor(async () => expect(await getProgress()).toEqual(expectedProgress));
  });

  test('jumps to a typed page after refusing one past the end', async () => {
    const { phone } = await launchPdf(3);
    await pressControl('Page 3 of 8');
    await fillField('Page number', '9');
    await pressControl('Go');
    await screen.findByText('Enter a number from 1 to 8.');

    await fillField('Page number', ' 7 ');
    await pressControl('Go');

    await waitForCommand(phone, 'pdf-viewer', { type: 'go-to-page', pageNumber: 7 });
  });

  test('hides its header in page-turn mode', async () => {
    const { phone } = await launchPdf(3);

    await pressControl('Page-turn mode');

    await waitForCommand(phone, 'pdf-viewer', { type: 'set-mode', mode: 'page-turn' });
    expect(screen.queryByRole('heading', { name: PDF.fileName })).not.toBeOnTheScreen();
  });

  test.each([
    ['Share', 'shareDownloadedFile', expect.objectContaining({ fileName: PDF.fileName })],
    ['Print', 'printPdf', expect.stringContaining('downloads/')],
  ] as const)(
    '%s passes the downloaded file to the system',
    async (label, method, expectedArgument) => {
      const { phone } = await launchPdf(3);

      await pressControl(label);

      await waitFor(() => expect(phone.fileSharer[method]).toHaveBeenCalledWith(expectedArgument));
    },
  );

  test('with a password is not printed', async () => {
    const { phone } = await launchPdf(3);
    phone.webView.sendMessage('pdf-viewer', { type: 'password-requested', isRetry: false });
    reportPage(phone, 3);

    await pressControl('Print');

    expect(await screen.findByText(/A PDF with a password can't be printed/)).toBeOnTheScreen();
    expect(phone.fileSharer.printPdf).not.toHaveBeenCalled();
  });
});

describe('an EPUB', () => {
  test('goes to the entry that is chosen in the contents', async () => {
    const { phone } = await launchBook();
    await pressControl('Contents');

    await pressControl('Chords');

    await waitForCommand(phone, 'epub-viewer', { type: 'go-to-entry', entryIndex: 1 });
  });

  test('keeps its text size after a restart', async () => {
    const { phone, url } = await launchBook();
    await pressControl('Text size');
    await pressControl('Larger text');
    await phone.waitUntilCached('1.15');

    await phone.launchApp({ url });

    await pressControl('Text size');
    expect(await screen.findByText('115%')).toBeOnTheScreen();
  });

  test('with DRM says so', async () => {
    const { phone } = await launchBook();

    phone.webView.sendMessage('epub-viewer', { type: 'refused', cause: 'protected' });

    expect(screen.getByText('This book is copy-protected')).toBeOnTheScreen();
  });
});

test("staff open a post's image, and a double tap enlarges it", async () => {
  const [seller, staff] = await Promise.all([server.createSeller(), server.createStaff()]);
  const club = await server.createProduct(seller, { type: 'membership', status: 'in_review' });
  const content = await server.createImageContent('png');
  const attachments = [await server.uploadFile(seller, { fileName: 'chart.png', content })];
  await server.savePost(club, { attachments });
  await createTestPhone().launchApp({ user: staff, url: `/review/${club.id}` });
  await pressControl(/chart\.png/);
  const canvas = await screen.findByRole('img', { name: 'chart.png' });
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
  const getScale = () => {
    const { transform } = getAnimatedStyle(screen.getByTestId('zoomed-image')) as {
      transform: { scale: number }[];
    };
    return transform.at(-1)!.scale;
  };
  // The image's view is 2,048 points wide.
  await waitFor(() => expect(getScale()).toBe(400 / 2_048));

  fireGestureHandler(getByGestureTestId('image-double-tap'), [
    { state: State.ACTIVE, x: 200, y: 200 },
  ]);

  await waitFor(() => expect(getScale()).toBe(1_000 / 2_048));
});

test('staff play a lesson that is in review', async () => {
  const [seller, staff] = await Promise.all([server.createSeller(), server.createStaff()]);
  const assets = [{ ...(await server.uploadVideo(seller)), title: 'Shapes' }];
  const lecture = await server.createProduct(seller, {
    type: 'lecture',
    status: 'in_review',
    assets,
  });
  const phone = createTestPhone();
  await phone.launchApp({ user: staff, url: `/review/${lecture.id}` });

  await pressControl(/Shapes/);

  await waitFor(() => expect(phone.videoPlayer.loadedUris[0]).toContain(lecture.assets[0]!.id));
});

describe('the reading position', () => {
  function renderPosition(initialPosition: number) {
    const [onPositionChange, goToPosition] = [jest.fn(), jest.fn()];
    const { result, rerender } = renderHook(
      (position: number) =>
        useReadingPosition({ initialPosition: position, onPositionChange }, goToPosition),
      { initialProps: initialPosition },
    );
    const trackPosition = (position: number) => act(() => result.current.trackPosition(position));
    result.current.startRestore();
    return { trackPosition, rerender, onPositionChange, goToPosition };
  }

  test('is not saved by a restore, even one that ends elsewhere', () => {
    const { trackPosition, onPositionChange } = renderPosition(754);

    trackPosition(700);

    expect(onPositionChange).not.toHaveBeenCalled();
  });

  test("follows another device's, which arrives during the restore", () => {
    const { trackPosition, rerender, goToPosition } = renderPosition(3);

    rerender(6);
    trackPosition(3);

    expect(goToPosition.mock.calls).toEqual([[6]]);
  });

  test("ignores another device's once the user has moved", () => {
    const { trackPosition, rerender, goToPosition } = renderPosition(3);
    trackPosition(3);
    trackPosition(4);

    rerender(6);

    expect(goToPosition).not.toHaveBeenCalled();
  });
});

test('a stamped PDF opens with the size of the stamped copy', async () => {
  const { phone, buyer, product } = await launchPdf(1, { isStampEnabled: true });

  const { stampedCopy } = await server.callAction(server.context, buyer, 'signDownloadUrl', {
    storageKey: product.assetKeys[0]!,
  });

  expect(phone.webView.getPostedMessages('pdf-viewer')).toContainEqual(
    expect.objectContaining({ type: 'open', totalBytes: stampedCopy!.bytes }),
  );
});
