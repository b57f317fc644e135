/** A 1200 px portrait with the foliage, hair and grain that make a photograph hard to compress. */
export const portrait = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 600 600">
  <filter id="foliage" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".022" numOctaves="5" seed="4"/>
    <feColorMatrix values="1.5 .2 0 0 -.42  1.35 .2 0 0 -.2  1.1 0 .3 0 -.38  0 0 0 0 1"/>
  </filter>
  <filter id="hair" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".2 .008" numOctaves="3"/>
    <feColorMatrix values=".75 0 0 0 -.14  .52 0 0 0 -.11  .4 0 0 0 -.09  0 0 0 0 1"/>
    <feComposite in2="SourceGraphic" operator="in"/>
  </filter>
  <filter id="grain">
    <feTurbulence type="fractalNoise" baseFrequency=".35" numOctaves="2"/>
    <feColorMatrix type="saturate" values="0"/>
  </filter>
  <radialGradient id="skin" cx=".42" cy=".4" r=".7">
    <stop stop-color="#FBDCC3"/><stop offset="1" stop-color="#D99C78"/>
  </radialGradient>
  <rect width="600" height="600" filter="url(#foliage)"/>
  <path d="M140 500C120 250 150 80 300 80S480 250 460 500Z" filter="url(#hair)"/>
  <path d="M60 600C70 500 170 468 300 468S530 500 540 600Z" fill="#F3EBDD"/>
  <path d="M256 380H344V472Q300 530 256 472Z" fill="#D99C78"/>
  <ellipse cx="300" cy="276" rx="110" ry="138" fill="url(#skin)"/>
  <path d="M182 280C170 150 230 110 300 110S430 150 418 280C400 230 360 210 330 165C290 215 220 220 182 280Z" filter="url(#hair)"/>
  <g fill="none" stroke-linecap="round">
    <path d="M232 254Q254 242 276 251M324 251Q346 242 368 254" stroke="#4A3024" stroke-width="6"/>
    <path d="M236 284Q255 266 274 284M326 284Q345 266 364 284" stroke="#2A1A14" stroke-width="7"/>
    <path d="M288 324Q300 332 312 324" stroke="#C4825F" stroke-width="4"/>
  </g>
  <path d="M262 350Q300 358 338 350Q326 382 300 382T262 350Z" fill="#FFFFFF" stroke="#C2554F" stroke-width="7" stroke-linejoin="round"/>
  <rect width="600" height="600" filter="url(#grain)" opacity=".22"/>
</svg>`;
