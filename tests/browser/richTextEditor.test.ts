import type { RichTextCommand, RichTextEvent, RichTextFormat } from '@/domain/richTextMessages';

import { openDocument } from '../support/webviews/openDocument';
import { setUpBrowser } from '../support/webviews/setUpBrowser';

const getBrowser = setUpBrowser();

async function openEditor(html: string, isEditable = true) {
  const editor = await openDocument<RichTextCommand, RichTextEvent>(
    getBrowser(),
    'rich-text-editor',
  );
  await editor.postCommand({
    type: 'open',
    html,
    label: 'Description',
    placeholder: '',
    isEditable,
  });
  return { ...editor, textbox: editor.page.getByRole('textbox', { name: 'Description' }) };
}

test('reports Korean text that an input method composes', async () => {
  const editor = await openEditor('');
  const session = await editor.page.context().newCDPSession(editor.page);
  await editor.textbox.click();

  for (const text of ['ㅇ', '아', '악']) {
    await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await session.send('Input.insertText', { text: '악' });

  const event = await editor.waitForEvent('html-changed', ({ html }) => html.includes('악'));
  expect(event.html).toBe('<p>악</p>');
});

test.each<[RichTextFormat, string]>([
  ['bold', '<p><strong>Waltz</strong></p>'],
  ['italic', '<p><em>Waltz</em></p>'],
  ['heading', '<h2>Waltz</h2>'],
  ['bulletList', '<ul><li><p>Waltz</p></li></ul>'],
  ['orderedList', '<ol><li><p>Waltz</p></li></ol>'],
  ['blockquote', '<blockquote><p>Waltz</p></blockquote>'],
])('applies the format %s to the selection', async (format, expectedHtml) => {
  const editor = await openEditor('<p>Waltz</p>');
  await editor.textbox.press('ControlOrMeta+A');

  await editor.postCommand({ type: 'toggle-format', format });

  expect((await editor.waitForEvent('html-changed')).html).toBe(expectedHtml);
});

test('reports the formats at the caret', async () => {
  const editor = await openEditor('<h2><em>Waltz</em></h2>');

  await editor.page.getByText('Waltz').click();

  expect((await editor.waitForEvent('formats-changed')).activeFormats).toEqual([
    'italic',
    'heading',
  ]);
});

test('reports a document without text as an empty string', async () => {
  const editor = await openEditor('<h2>Waltz</h2>');
  await editor.textbox.press('ControlOrMeta+A');

  await editor.textbox.press('Backspace');

  expect((await editor.waitForEvent('html-changed')).html).toBe('');
});

test('drops elements that the server would not keep', async () => {
  const editor = await openEditor('<h1>Title</h1><img src="data:,"><hr><script>alert(1)</script>');

  expect(await editor.textbox.innerHTML()).toBe('<p>Title</p>');
});

test('reports the height of its content', async () => {
  const editor = await openEditor('<p>Line</p>'.repeat(20));

  const { height } = await editor.waitForEvent('height-changed', (event) => event.height > 0);

  expect(height).toBe(Math.ceil((await editor.textbox.boundingBox())!.height));
});

test('uses the text colour and the font scale of the app', async () => {
  const editor = await openEditor('<p>Waltz</p>');

  await editor.postCommand({
    type: 'set-appearance',
    appearance: {
      textColor: 'white',
      secondaryTextColor: 'gray',
      accentColor: 'green',
      fontScale: 2,
    },
  });

  const style = await editor.textbox.evaluate((element) => {
    const { color, fontSize } = getComputedStyle(element);
    return { color, fontSize };
  });
  expect(style).toEqual({ color: 'rgb(255, 255, 255)', fontSize: '30px' });
});

test('a read-only document ignores typing', async () => {
  const { page } = await openEditor('<p>Waltz</p>', false);
  await page.getByText('Waltz').click();

  await page.keyboard.type('abc');

  expect(await page.getByLabel('Description').innerHTML()).toBe('<p>Waltz</p>');
});
