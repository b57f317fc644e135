import { drawCrescent, drawKeyboard, drawNote, drawScatteredDots } from './shapes';
import { drawCover, repeatShape } from './svg';

const SKYLINE_HEIGHTS = [170, 250, 200, 330, 230, 290, 180, 260, 350, 210, 280, 190];

function drawBuilding(height: number, index: number): string {
  const [left, top] = [index * 100, 750 - height];
  const windows = repeatShape(15, (windowIndex) => {
    if ((windowIndex * 7 + index * 3) % 5 > 1) return '';
    const x = left + 16 + (windowIndex % 3) * 26;
    const y = top + 26 + Math.floor(windowIndex / 3) * 44;
    return `<rect x="${x}" y="${y}" width="14" height="22" rx="3" fill="#FCD34D"/>`;
  });
  return `<rect x="${left}" y="${top}" width="101" height="${height}" fill="${index % 2 ? '#0B1226' : '#16204A'}"/>${windows}`;
}

export const covers = {
  sunsetKeys: drawCover(
    ['#F4B68A', '#C2461D'],
    `<circle cx="720" cy="290" r="250" fill="#FFF1D6" opacity=".16"/>
    <circle cx="720" cy="290" r="170" fill="#FFF1D6"/>${drawKeyboard(500, 250, 100)}`,
  ),
  record: drawCover(
    ['#A7F3D0', '#047857'],
    `<circle cx="600" cy="375" r="296" fill="#0B2E24"/>
    ${repeatShape(8, (index) => `<circle cx="600" cy="375" r="${128 + index * 21}" fill="none" stroke="#A7F3D0" stroke-width="2" opacity=".22"/>`)}
    <path d="M600 375L452 119A296 296 0 0 0 344 227ZM600 375L748 631A296 296 0 0 0 856 523Z" fill="#FFFFFF" opacity=".09"/>
    <circle cx="600" cy="375" r="98" fill="#FDE68A"/><circle cx="600" cy="375" r="12" fill="#0B2E24"/>
    <path d="M915 120V370L800 490" fill="none" stroke="#F0FDF4" stroke-width="15" stroke-linejoin="round"/>
    <path d="M812 478L776 515" stroke="#F0FDF4" stroke-width="38" stroke-linecap="round"/>
    <circle cx="915" cy="120" r="38" fill="#F0FDF4"/><circle cx="915" cy="120" r="15" fill="#047857"/>`,
  ),
  flowingStaff: drawCover(
    ['#C7D2FE', '#6366F1'],
    `${repeatShape(5, (index) => `<path d="M0 ${330 + index * 56}C380 ${150 + index * 56} 760 ${400 + index * 56} 1200 ${220 + index * 56}" fill="none" stroke="#FFFFFF" stroke-width="5" opacity=".6"/>`)}
    ${drawNote(400, 490, 1.15, '#1E1B4B')}${drawNote(590, 392, 1.15, '#1E1B4B')}${drawNote(780, 462, 1.15, '#1E1B4B')}`,
  ),
  citySkyline: drawCover(
    ['#172554', '#5B6FD6'],
    `${drawScatteredDots(60, 430, 4)}${drawCrescent(620, 230, 1.2)}${SKYLINE_HEIGHTS.map(drawBuilding).join('')}`,
  ),
  overlappingCircles: drawCover(
    ['#FBCFE8', '#BE185D'],
    `<circle cx="485" cy="375" r="205" fill="#FFFFFF" opacity=".8"/>
    <circle cx="715" cy="375" r="205" fill="#500724" opacity=".55"/>${drawNote(595, 450, 0.8, '#FFFFFF')}`,
  ),
  metronome: drawCover(
    ['#FDE68A', '#D97706'],
    `<circle cx="600" cy="375" r="300" fill="#FFFBEB" opacity=".3"/>
    <path d="M545 150H655L770 610H430Z" fill="#78350F" stroke="#78350F" stroke-width="28" stroke-linejoin="round"/>
    <path d="M566 180H634L708 490H492Z" fill="#FFFBEB"/>
    ${repeatShape(6, (index) => `<rect x="578" y="${216 + index * 42}" width="44" height="6" rx="3" fill="#D97706"/>`)}
    <path d="M600 520L760 190" stroke="#2B2118" stroke-width="12" stroke-linecap="round"/>
    <circle cx="722" cy="268" r="28" fill="#2B2118"/><circle cx="600" cy="524" r="18" fill="#FCD34D"/>`,
  ),
  waves: drawCover(
    ['#CFFAFE', '#22B8CF'],
    `<circle cx="600" cy="330" r="160" fill="#FFF7D6"/>
    ${repeatShape(4, (index) => `<path d="M${-index * 110} ${430 + index * 80}q150 -70 300 0t300 0t300 0t300 0t300 0t300 0V750H0Z" fill="#0E5F7A" opacity=".42"/>`)}`,
  ),
  snowyPines: drawCover(
    ['#FCA5A5', '#991B1B'],
    `${drawScatteredDots(70, 640, 9)}<path d="M0 620Q600 500 1200 620V750H0Z" fill="#FFF7F5"/>
    ${repeatShape(3, (index) => `<path transform="translate(${410 + index * 190} 630) scale(${index === 1 ? 1.35 : 0.9})" d="M0 -340L70 -220H38L100 -120H62L128 -20H14V10H-14V-20H-128L-62 -120H-100L-38 -220H-70Z" fill="${index === 1 ? '#14532D' : '#1B6B3D'}"/>`)}`,
  ),
  moonlitHills: drawCover(
    ['#312E81', '#C084FC'],
    `${drawScatteredDots(80, 520, 4)}<circle cx="600" cy="320" r="210" fill="#FEF3C7" opacity=".14"/>
    <circle cx="600" cy="320" r="145" fill="#FEF3C7"/>
    <path d="M0 560Q220 380 480 520T1200 470V750H0Z" fill="#4C3BA8"/>
    <path d="M0 640Q380 680 680 560T1200 620V750H0Z" fill="#1E1B4B"/>`,
  ),
};
