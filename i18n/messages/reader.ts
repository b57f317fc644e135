import { defineMessages } from '../defineMessages';

export const reader = defineMessages(
  {
    contents: 'Contents',
    previousChapter: 'Previous chapter',
    nextChapter: 'Next chapter',
    percentRead: '%{percent}% read',
    textSize: 'Text size',
    smallerText: 'Smaller text',
    largerText: 'Larger text',
    chapterFailed: 'This chapter is damaged or too large to show.',
    protectedTitle: 'This book is copy-protected',
    protectedMessage:
      "Madang can't open a book with DRM. Share it to the app it was made for, or ask the creator for a copy without DRM.",
    tooLargeTitle: 'This book is too large to open here',
    tooLargeMessage: 'Share it to another reading app, or ask the creator for a smaller copy.',
  },
  {
    contents: '목차',
    previousChapter: '이전 장',
    nextChapter: '다음 장',
    percentRead: '%{percent}% 읽음',
    textSize: '글자 크기',
    smallerText: '글자 작게',
    largerText: '글자 크게',
    chapterFailed: '이 장은 손상됐거나 너무 커서 보여 드릴 수 없어요.',
    protectedTitle: '복제 방지가 걸린 책이에요',
    protectedMessage:
      'DRM이 걸린 책은 마당에서 열 수 없어요. 전용 앱으로 공유하거나, 크리에이터에게 DRM 없는 파일을 요청해 주세요.',
    tooLargeTitle: '너무 커서 열 수 없는 책이에요',
    tooLargeMessage: '다른 전자책 앱으로 공유하거나, 크리에이터에게 더 작은 파일을 요청해 주세요.',
  },
);
