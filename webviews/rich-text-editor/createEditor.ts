import { Editor, type ChainedCommands } from '@tiptap/core';
import StarterKit from '@tiptap/starter-kit';

import type { RichTextCommand, RichTextFormat } from '@/domain/richTextMessages';

const toggleCommands: Record<RichTextFormat, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  heading: (chain) => chain.toggleHeading({ level: 2 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  blockquote: (chain) => chain.toggleBlockquote(),
};

export function createEditor(
  element: HTMLElement,
  { html, label, isEditable }: Extract<RichTextCommand, { type: 'open' }>,
): Editor {
  return new Editor({
    element,
    content: html,
    editable: isEditable,
    editorProps: {
      attributes: isEditable
        ? { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label }
        : { role: 'document', 'aria-label': label },
    },
    extensions: [
      // The schema has only the elements that the server's sanitizer keeps.
      StarterKit.configure({
        code: false,
        codeBlock: false,
        horizontalRule: false,
        trailingNode: false,
        heading: { levels: [2, 3] },
        link: { openOnClick: false, defaultProtocol: 'https' },
      }),
    ],
  });
}

export function toggleFormat(editor: Editor, format: RichTextFormat): void {
  toggleCommands[format](editor.chain().focus()).run();
}

export function listActiveFormats(editor: Editor): RichTextFormat[] {
  const formats = Object.keys(toggleCommands) as RichTextFormat[];
  return formats.filter((format) => editor.isActive(format));
}

/** Returns `''` for a document without text, whatever empty blocks it has. */
export function getHtml(editor: Editor): string {
  return editor.getText().trim() === '' ? '' : editor.getHTML();
}
