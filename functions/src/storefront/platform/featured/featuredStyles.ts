/** On a phone, the first of an odd number of cards takes a whole row. */
export const featuredStyles = `
#featured{background:var(--card)}
#featured ul{display:flex;flex-wrap:wrap;justify-content:center;gap:12px}
#featured li{width:calc(50% - 6px);display:flex}
#featured li:first-child:nth-last-child(odd){width:100%}
#featured a{flex:1;min-width:0;padding:0;display:flex;flex-direction:column;overflow:hidden}
.card-cover{width:100%;aspect-ratio:16/9}
img.card-cover{background:var(--tint)}
.summary{flex:1;padding:12px;display:flex;flex-direction:column;gap:6px}
.summary b{margin-right:2px;padding:1px 6px;border:1px solid;border-radius:6px;font-size:.75rem}
.summary h3{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden;font-size:.9375rem;font-weight:600}
.summary .row{margin-top:auto;gap:6px}
.summary .avatar{width:20px;height:20px;font-size:10px}
.summary .grow{overflow:hidden;text-overflow:ellipsis;white-space:nowrap}
@media (min-width:640px){
#featured ul{gap:24px}
#featured li,#featured li:first-child:nth-last-child(odd){width:calc((100% - 48px)/3)}
#featured ul:has(>:nth-child(4):last-child){margin-inline:auto;width:100%;max-width:712px}
#featured ul:has(>:nth-child(4):last-child) li{width:calc(50% - 12px)}
.summary{padding:16px;gap:8px}
.summary h3{font-size:1.0625rem}}`;
