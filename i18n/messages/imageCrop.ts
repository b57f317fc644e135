import { defineMessages } from '../defineMessages';

export const imageCrop = defineMessages(
  {
    avatarTitle: 'Crop your photo',
    coverTitle: 'Crop your cover',
    hint: 'Drag to move, pinch to zoom',
    photo: 'Photo to crop',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    moveLeft: 'Move left',
    moveRight: 'Move right',
    moveUp: 'Move up',
    moveDown: 'Move down',
  },
  {
    avatarTitle: '프로필 사진 자르기',
    coverTitle: '표지 자르기',
    hint: '끌어서 옮기고, 두 손가락으로 확대해 보세요',
    photo: '자를 사진',
    zoomIn: '확대',
    zoomOut: '축소',
    moveLeft: '왼쪽으로 옮기기',
    moveRight: '오른쪽으로 옮기기',
    moveUp: '위로 옮기기',
    moveDown: '아래로 옮기기',
  },
);
