import type { Editor } from '@tiptap/core';

import type { RichTextAppearance, RichTextCommand, RichTextEvent } from '@/domain/richTextMessages';

import { createEditor, getHtml, listActiveFormats, toggleFormat } from './createEditor';
import { createAppBridge } from '../shared/appBridge';

const { postEvent, listenForCommands } = createAppBridge<RichTextCommand, RichTextEvent>();

const container = document.body.appendChild(document.createElement('main'));
let currentEditor: Editor | undefined;

function openEditor(command: Extract<RichTextCommand, { type: 'open' }>): Editor {
  const editor = createEditor(container, command);

  function updatePlaceholder() {
    container.dataset.placeholder = editor.getHTML() === '<p></p>' ? command.placeholder : '';
  }

  updatePlaceholder();
  container.className = command.isEditable ? 'editable' : 'read-only';
  editor.on('update', () => {
    updatePlaceholder();
    postEvent({ type: 'html-changed', html: getHtml(editor) });
  });
  editor.on('transaction', () => {
    postEvent({ type: 'formats-changed', activeFormats: listActiveFormats(editor) });
  });
  editor.on('focus', () => postEvent({ type: 'focus-changed', isFocused: true }));
  editor.on('blur', () => postEvent({ type: 'focus-changed', isFocused: false }));
  return editor;
}

function setAppearance(appearance: RichTextAppearance): void {
  const { style } = document.documentElement;
  style.setProperty('--text-color', appearance.textColor);
  style.setProperty('--secondary-text-color', appearance.secondaryTextColor);
  style.setProperty('--accent-color', appearance.accentColor);
  style.setProperty('--font-scale', String(appearance.fontScale));
}

// The only default action of a click that matters here is following a link.
container.addEventListener('click', (event) => event.preventDefault());

// The app shortens the WebView when the keyboard opens.
window.addEventListener('resize', () => {
  if (currentEditor?.isFocused) currentEditor.commands.scrollIntoView();
});

new ResizeObserver(() => {
  postEvent({
    type: 'height-changed',
    height: Math.ceil(container.getBoundingClientRect().height),
  });
}).observe(container);

listenForCommands((command) => {
  switch (command.type) {
    case 'open':
      currentEditor?.destroy();
      currentEditor = openEditor(command);
      break;
    case 'set-appearance':
      setAppearance(command.appearance);
      break;
    case 'toggle-format':
      if (currentEditor) toggleFormat(currentEditor, command.format);
      break;
  }
});
