import { drawCrescent, drawNote } from './shapes';
import { drawAvatar } from './svg';

export const avatars = {
  piano: drawAvatar(
    ['#F2B184', '#C2461D'],
    `<g transform="translate(0 72)">${drawNote(222, 318, 0.85, '#FFFAF0')}${drawNote(362, 290, 0.85, '#FFFAF0')}
    <path d="M250 142L399 112V156L250 186Z" fill="#FFFAF0"/></g>`,
  ),
  moon: drawAvatar(
    ['#A78BFA', '#3730A3'],
    `${drawCrescent(295, 305, 1.6)}<circle cx="410" cy="225" r="16" fill="#FEF3C7"/>`,
  ),
};
