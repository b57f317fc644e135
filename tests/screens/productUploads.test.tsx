import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { limits } from '@/domain/limits';

import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import {
  expectStoredProduct,
  launchNewProductForm,
  launchProductForm,
  pickPdf,
} from '../support/app/productScreens';

async function launchWithLessons() {
  const { seller, phone } = await launchNewProductForm('Lecture');
  await pressControl('Next');
  phone.filePicker.queueFiles(
    { fileName: 'Shell_voicings.MP4', content: server.MP4_CONTENT, durationSec: 760 },
    { fileName: 'Walking bass.mp4', content: server.MP4_CONTENT, durationSec: 95 },
  );
  await pressControl('Add a video');
  await screen.findByText('1:35 · 1 KB');
  return seller;
}

async function launchWithStoppedUpload() {
  const { seller, phone } = await launchNewProductForm();
  await fillField('Title', 'Night Pieces');
  await pressControl('Next');
  phone.setServerReachable(false);
  await pickPdf(phone);
  await screen.findByText('Stopped at 0%. Nothing is lost.');
  return { seller, phone };
}

async function submitDuringUpload() {
  const { seller, phone } = await launchProductForm({ status: 'draft' });
  await pressControl('Files', 'tab');
  const resumeRequests = phone.stallRequests();
  await pickPdf(phone, 'extra.pdf');
  await screen.findByText('extra.pdf');
  await pressControl('Submit for review');
  await screen.findByText(/submitted when the uploads finish/);
  return { seller, resumeRequests };
}

test('refused files are named with their limit, and the others are saved in order', async () => {
  const { seller, phone } = await launchNewProductForm();
  const content = server.PDF_CONTENT;
  await pressControl('Next');
  phone.filePicker.queueFiles(
    { fileName: 'one.pdf', content },
    { fileName: 'book.epub', content },
    { fileName: 'atlas.pdf', content, bytes: limits.maxFileBytes + 1 },
    { fileName: 'two.pdf', content },
  );

  await pressControl('Add a file');

  await screen.findByText('book.epub: A PDF product takes PDF files only.');
  expect(screen.getByText('atlas.pdf: A file can be up to 500 MB.')).toBeOnTheScreen();
  await expectStoredProduct(seller, { assets: [{ fileName: 'one.pdf' }, { fileName: 'two.pdf' }] });
});

test('a lesson is renamed and made the free sample in its sheet', async () => {
  const seller = await launchWithLessons();

  await pressControl(/2\. Walking bass/);
  await fillField('Lesson title', 'The left hand');
  fireEvent(screen.getByRole('switch', { name: 'Free sample' }), 'valueChange', true);

  await expectStoredProduct(seller, {
    assets: [
      { title: 'Shell voicings', durationSec: 760, isSample: false },
      { title: 'The left hand', durationSec: 95, isSample: true },
    ],
  });
});

test('a screen reader can move a lesson', async () => {
  const seller = await launchWithLessons();

  fireEvent(screen.getByRole('button', { name: /2\. Walking bass/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await expectStoredProduct(seller, {
    assets: [{ title: 'Walking bass' }, { title: 'Shell voicings' }],
  });
});

test('a cover and a preview image are saved with the draft', async () => {
  const { seller, phone } = await launchNewProductForm();
  const content = await server.createImageContent();
  phone.imagePicker.queueImage({ content });
  phone.imagePicker.queueImage({ content });

  await pressControl('Add a cover');
  await phone.imagePicker.confirmCrop();
  await pressControl('Add a preview image');

  const imageKey = expect.stringMatching(/^image\//);
  await expectStoredProduct(seller, { coverKey: imageKey, previewKeys: [imageKey] });
});

describe('an upload that has stopped', () => {
  test('finishes with Retry', async () => {
    const { seller, phone } = await launchWithStoppedUpload();

    phone.setServerReachable(true);
    await pressControl('Retry');

    await expectStoredProduct(seller, { assets: [{ fileName: 'score.pdf' }] });
  });

  test('resumes when the connection returns', async () => {
    const { phone } = await launchWithStoppedUpload();
    phone.setOnline(false);

    phone.setOnline(true);

    expect(await screen.findByText('1 KB')).toBeOnTheScreen();
  });

  test('is kept with the text by Save draft', async () => {
    const { seller, phone } = await launchWithStoppedUpload();

    await pressControl('Save draft');
    await screen.findByText('Draft saved');
    phone.setOnline(true);

    await expectStoredProduct(seller, {
      title: 'Night Pieces',
      assets: [{ fileName: 'score.pdf' }],
    });
  });
});

test('leaving asks first while picked files are being copied', async () => {
  const { phone } = await launchNewProductForm();
  await pressControl('Next');
  jest.spyOn(phone.fileStorage, 'moveFile').mockReturnValue(new Promise(() => {}));
  await pickPdf(phone);
  await screen.findByRole('button', { name: 'Submit for review', disabled: true });

  await pressControl('Back');

  expect(await screen.findByText(/Files are still being added/)).toBeOnTheScreen();
});

describe('a submission that waits for an upload', () => {
  test('finishes after the creator has left the form', async () => {
    const { seller, resumeRequests } = await submitDuringUpload();
    await pressControl('Back');
    await screen.findByRole('heading', { name: 'Products' });

    resumeRequests();

    await expectStoredProduct(seller, {
      status: 'in_review',
      assets: [{ fileName: 'score.pdf' }, { fileName: 'extra.pdf' }],
    });
  });

  test('is stopped by cancelling that upload', async () => {
    const { seller, resumeRequests } = await submitDuringUpload();

    await pressControl('Cancel the upload of extra.pdf');
    resumeRequests();

    await screen.findByRole('button', { name: 'Submit for review', busy: false });
    await expectStoredProduct(seller, { status: 'draft', assets: [{ fileName: 'score.pdf' }] });
  });

  test('is stopped by typing, in a reopened form too', async () => {
    const { seller, resumeRequests } = await submitDuringUpload();
    await pressControl('Back');
    await pressControl(/Spring Etudes/);
    await screen.findByText(/submitted when the uploads finish/);

    await fillField('Title', 'Half a ti');
    resumeRequests();

    await expectStoredProduct(seller, { title: 'Half a ti', status: 'draft' });
    expect(screen.getByRole('button', { name: 'Submit for review' })).not.toBeBusy();
  });
});

test('Undo restores a removed file', async () => {
  await launchProductForm({ status: 'draft' });
  await pressControl('Files', 'tab');
  await pressControl('Remove score.pdf');

  await userEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('score.pdf')).toBeOnTheScreen();
});
