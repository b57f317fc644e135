import type { RichTextFormat } from '@/domain/richTextMessages';

import { defineMessages } from '../defineMessages';

export const richText = defineMessages<RichTextFormat>(
  {
    bold: 'Bold',
    italic: 'Italic',
    heading: 'Heading',
    bulletList: 'Bulleted list',
    orderedList: 'Numbered list',
    blockquote: 'Quote',
  },
  {
    bold: '굵게',
    italic: '기울임',
    heading: '소제목',
    bulletList: '글머리 기호 목록',
    orderedList: '번호 목록',
    blockquote: '인용',
  },
);
