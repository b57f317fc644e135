import { drawCrescent, drawKeyboard, drawNote, drawScatteredDots } from './shapes';
import { drawCover, repeatShape } from './svg';

function drawTextLines(left: number, count: number): string {
  return repeatShape(
    count,
    (index) =>
      `<rect x="${left}" y="${240 + index * 44}" width="${index % 3 === 2 ? 120 : 190}" height="11" rx="5" fill="#C9B79C"/>`,
  );
}

export const sceneCovers = {
  litChord: drawCover(
    ['#0F3D4C', '#0E9384'],
    `${repeatShape(4, (index) => `<circle cx="600" cy="440" r="${150 + index * 85}" fill="#CCFBF1" opacity=".07"/>`)}
    ${[2, 4, 6, 8].map((key, index) => drawNote(key * 100 + 50, 370 - index * 48, 0.7, '#FDE68A')).join('')}
    ${drawKeyboard(440, 310, 100)}
    ${[2, 4, 6, 8].map((key) => `<circle cx="${key * 100 + 50}" cy="675" r="25" fill="#F59E0B"/>`).join('')}`,
  ),
  riverBridge: drawCover(
    ['#FDBA74', '#9D4EA3'],
    `<circle cx="600" cy="400" r="190" fill="#FFF1D6"/><rect y="520" width="1200" height="230" fill="#3B1F5E"/>
    ${repeatShape(5, (index) => `<rect x="${470 + index * 22}" y="${552 + index * 32}" width="${260 - index * 44}" height="10" rx="5" fill="#FFF1D6" opacity="${0.7 - index * 0.12}"/>`)}
    ${repeatShape(4, (index) => `<path d="M${index * 400 - 200} 540V460q200 -260 400 0M${index * 400 - 100} 460v-96m100 96v-130m100 130v-96" fill="none" stroke="#2A1546" stroke-width="13"/>`)}
    <rect y="452" width="1200" height="24" fill="#2A1546"/>`,
  ),
  openBook: drawCover(
    ['#D9F99D', '#3F7D3A'],
    `<rect x="300" y="190" width="600" height="420" rx="22" fill="#1F4023"/>
    <path d="M600 205Q470 140 324 172V570Q470 540 600 600Z" fill="#FFFBEB"/>
    <path d="M600 205Q730 140 876 172V570Q730 540 600 600Z" fill="#F7EDD3"/>
    ${drawTextLines(365, 7)}${drawNote(715, 450, 0.95, '#3F7D3A')}<path d="M800 163h42v120l-21 -22l-21 22Z" fill="#EA580C"/>`,
  ),
  noteCircle: drawCover(
    ['#FDA4AF', '#9F1239'],
    `<circle cx="600" cy="382" r="225" fill="none" stroke="#FFF1F2" stroke-width="4" opacity=".5"/>
    ${repeatShape(8, (index) => `<g transform="rotate(${index * 45} 600 382) rotate(${-index * 45} 600 157)"><circle cx="600" cy="157" r="56" fill="${index % 2 ? '#FFE4E6' : '#FDE68A'}"/><circle cx="600" cy="143" r="18" fill="#881337"/><path d="M568 192a32 26 0 0 1 64 0Z" fill="#881337"/></g>`)}
    <circle cx="600" cy="382" r="115" fill="#4C0519"/>${drawNote(592, 432, 0.6, '#FFF1F2')}`,
  ),
  calendar: drawCover(
    ['#BAE6FD', '#2563EB'],
    `<rect x="350" y="160" width="500" height="460" rx="40" fill="#FFFFFF"/>
    <path d="M350 200a40 40 0 0 1 40 -40H810a40 40 0 0 1 40 40V270H350Z" fill="#1E3A8A"/>
    <path d="M470 130v70M730 130v70" stroke="#DBEAFE" stroke-width="24" stroke-linecap="round"/>
    ${repeatShape(12, (index) => `<rect x="${395 + (index % 4) * 108}" y="${308 + Math.floor(index / 4) * 98}" width="86" height="76" rx="18" fill="${index === 6 ? '#F59E0B' : '#DBEAFE'}"/>`)}
    ${drawNote(651, 462, 0.25, '#FFFFFF')}`,
  ),
  manuscript: drawCover(
    ['#E7D3B8', '#8A5A2B'],
    `<g transform="rotate(-5 600 380)"><rect x="370" y="110" width="460" height="550" rx="14" fill="#FFFDF8"/>
    ${repeatShape(15, (index) => `<rect x="410" y="${190 + index * 18 + Math.floor(index / 5) * 70}" width="380" height="2.5" fill="#A8977E"/>`)}
    ${repeatShape(8, (index) => drawNote(450 + (index % 5) * 72, 250 + Math.floor(index / 5) * 160 - ((index * 2) % 5) * 9, 0.3, '#2B2118'))}</g>
    <g transform="translate(655 400) rotate(-38)"><path d="M0 0L62 -20V20Z" fill="#F2CFA0"/><path d="M0 0L22 -7V7Z" fill="#2B2118"/>
    <rect x="62" y="-20" width="260" height="40" fill="#047857"/><rect x="316" y="-20" width="42" height="40" rx="8" fill="#FCA5A5"/></g>`,
  ),
  nightKeys: drawCover(
    ['#1E1B4B', '#7C3AED'],
    `${drawScatteredDots(70, 480, 4)}${drawCrescent(600, 280, 1.35)}${drawKeyboard(520, 230, 100)}`,
  ),
};
