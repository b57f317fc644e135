/** For `StatusMessage`, and the page that centres one. */
export const statusStyles = `
.emblem{width:120px;height:120px;margin-bottom:12px;display:grid;place-items:center;
border:16px solid var(--card);border-radius:50%;background:var(--tint);color:var(--accent)}
.emblem.success{border-color:var(--tint);background:var(--accent);color:var(--on-accent)}
.notice{flex:1;justify-content:center;width:100%;max-width:440px;margin:auto}`;
