import { screen, userEvent } from '@testing-library/react-native';

import { limits } from '@/domain/limits';

import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import {
  expectStoredProduct,
  launchNewProductForm,
  launchProductForm,
  pickPdf,
} from '../support/app/productScreens';

async function startUnreachableUpload() {
  const { seller, phone } = await launchNewProductForm();
  phone.setServerReachable(false);
  await pickPdf(phone);
  await screen.findByText('score.pdf');
  return { seller, phone };
}

test.each([
  ['notes.docx', 1_000, "This isn't a PDF file."],
  ['atlas.pdf', limits.maxFileBytes + 1, 'A file can be up to 500 MB.'],
])('%s of %d bytes is refused without a request', async (fileName, bytes, expectedMessage) => {
  const { phone } = await launchNewProductForm();
  phone.setServerReachable(false);
  phone.filePicker.queueFiles({ fileName, bytes, content: server.PDF_CONTENT });

  await pressControl('Add a PDF');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('several files are saved in the order in which they were picked', async () => {
  const { seller, phone } = await launchNewProductForm();
  const fileNames = ['one.pdf', 'two.pdf', 'three.pdf'];
  phone.filePicker.queueFiles(
    ...fileNames.map((fileName) => ({ fileName, content: server.PDF_CONTENT })),
  );

  await pressControl('Add a PDF');
  await pressControl('Save draft');

  await expectStoredProduct(seller, { assets: fileNames.map((fileName) => ({ fileName })) });
});

test('a cover is saved with the draft', async () => {
  const { seller, phone } = await launchNewProductForm();
  phone.filePicker.queueFiles({
    fileName: 'cover.jpg',
    content: await server.createImageContent(),
  });

  await pressControl('Add a cover');
  await pressControl('Save draft');

  await expectStoredProduct(seller, { coverKey: expect.stringMatching(/^image\//) });
});

test('Retry finishes an upload that has stopped', async () => {
  const { phone } = await startUnreachableUpload();
  await screen.findByText('Stopped at 0%. Nothing is lost.');

  phone.setServerReachable(true);
  await pressControl('Retry');

  expect(await screen.findByText('1 KB · Uploaded')).toBeOnTheScreen();
});

test('a stopped upload resumes when the connection returns', async () => {
  const { phone } = await startUnreachableUpload();
  phone.setOnline(false);
  await screen.findByText('Stopped at 0%. Nothing is lost.');

  phone.setOnline(true);

  expect(await screen.findByText('1 KB · Uploaded')).toBeOnTheScreen();
});

test('Save draft keeps the text and the form when an upload fails', async () => {
  const { seller, phone } = await startUnreachableUpload();
  await fillField('Title', 'Night Pieces');

  await pressControl('Save draft');

  await screen.findByText("Draft saved, except for the files that didn't upload.");
  phone.setServerReachable(true);
  await expectStoredProduct(seller, { title: 'Night Pieces', assets: [] });
});

test('cancelling an upload stops the submission that waits for it', async () => {
  const { phone } = await launchProductForm({ status: 'draft' });
  phone.setServerReachable(false);
  await pickPdf(phone, 'extra.pdf');
  await pressControl('Submit for review');
  await screen.findByText(/Waiting for the uploads/);

  await pressControl(/extra\.pdf/);

  await screen.findByRole('button', { name: 'Submit for review', busy: false });
  expect(screen.queryByText('Unsent')).not.toBeOnTheScreen();
});

test('typing stops the submission that waits for an upload', async () => {
  const { phone } = await launchProductForm({ status: 'draft' });
  phone.setServerReachable(false);
  await pickPdf(phone, 'extra.pdf');
  await pressControl('Submit for review');
  await screen.findByText(/Waiting for the uploads/);

  await fillField('Title', 'Half a ti');

  await screen.findByRole('button', { name: 'Submit for review', busy: false });
  expect(screen.getByRole('progressbar', { name: 'Uploading extra.pdf' })).toBeOnTheScreen();
});

test('leaving during an upload says that it will be cancelled', async () => {
  await startUnreachableUpload();

  await pressControl('Back');

  expect(await screen.findByText(/Unfinished uploads will be cancelled/)).toBeOnTheScreen();
});

test('Undo restores a removed file', async () => {
  await launchProductForm({ status: 'draft' });
  await pressControl('Remove score.pdf');

  await userEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('score.pdf')).toBeOnTheScreen();
});
