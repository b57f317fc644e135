main {
  position: fixed;
  inset: 0;
  overflow: auto;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* The bottom padding lets the last page scroll clear of the app's page indicator. */
main > div {
  padding-bottom: 104px;
  display: flow-root;
}

/* Margins are percentages, so that every position scales with the zoom. */
section {
  position: relative;
  margin: 3%;
  aspect-ratio: var(--page-aspect-ratio);
  background: Canvas;
  border-radius: 4px;
  overflow: hidden;
}

/* The current page fits the viewport. Its neighbours are hidden below it, so that they are drawn. */
main[data-mode='page-turn'] {
  overflow: hidden;
  touch-action: none;
}

main[data-mode='page-turn'] section {
  position: absolute;
  top: 50%;
  left: 50%;
  width: min(100vw, 100vh * var(--page-aspect-ratio));
  margin: 0;
  transform: translate(-50%, -50%);
  border-radius: 0;
}

main[data-mode='page-turn'] section:not(.current) {
  visibility: hidden;
}

main[data-mode='page-turn'] section:not(.current, .adjacent) {
  display: none;
}

canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

section.failed:empty {
  display: grid;
  place-items: center;
}

section.failed:empty::after {
  content: '⚠';
  font-size: 40px;
  color: gray;
}
