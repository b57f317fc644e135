import { pageThemes } from '@/domain/pageThemes';

import { createThemeVariables } from '../../styles/themeStyles';

/** A theme applies to its own radio button, and to the phone while that button is checked. */
const themeRules = Object.entries(pageThemes)
  .map(([name, theme]) => {
    const variables = createThemeVariables(theme);
    return `[value=${name}],.example:has([value=${name}]:checked) .phone{${variables}}`;
  })
  .join('');

export const exampleStyles = `${themeRules}
.example{display:grid;justify-items:center;gap:20px}
.stage{position:relative;pointer-events:none}
.phone{zoom:.72;width:384px;padding:24px 16px 28px;border:10px solid #111827;border-radius:56px;color:var(--text);
background:linear-gradient(var(--top),var(--bottom));box-shadow:0 48px 80px -40px rgb(6 78 59/.6)}
.phone .profile{padding:8px 0}
.phone strong{font-size:1.5rem;letter-spacing:-.02em}
.piano{position:relative;height:150px}
.piano::before,.piano::after{content:"";position:absolute}
.piano::before{top:-18px;right:36px;width:104px;height:104px;border-radius:50%;background:#FFF1D6}
.piano::after{inset:auto 0 0;height:54px;background:
linear-gradient(90deg,#0000 19px,#2B2118 0 37px,#0000 0 47px,#2B2118 0 65px,#0000 0 103px,#2B2118 0 121px,#0000 0 131px,
#2B2118 0 149px,#0000 0 159px,#2B2118 0 177px,#0000 0) 0 0/196px 34px repeat-x,
repeating-linear-gradient(90deg,#FFFAF0 0 27px,#D9B99B 0 28px)}
.event{position:absolute;padding:8px 12px 8px 8px;gap:8px;border-radius:16px;line-height:1.25;white-space:nowrap;zoom:.8;
box-shadow:0 16px 32px -12px rgb(0 0 0/.25)}
.order{top:28px;right:-12px}
.booking{display:none;top:216px;right:calc(100% - 48px)}
.themes{max-width:176px;padding:0;border:0;display:flex;flex-wrap:wrap}
.themes legend{width:100%;margin-bottom:4px;text-align:center}
.themes input{appearance:none;width:44px;height:44px;padding:5px;border:2px solid #0000;border-radius:50%;cursor:pointer;
background:radial-gradient(var(--accent) 7px,var(--top) 7.5px 13.5px,var(--border) 14px) content-box}
.themes input:checked{border-color:#111827}
.themes input:focus-visible{outline-color:#111827}
@media (min-width:390px){.themes{max-width:none;margin:0 -4px}.order{right:-44px}}
@media (min-width:1200px){.phone{zoom:.84}.event{display:flex;zoom:1}.order{top:64px;right:-88px}}`;
