@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  src: url('@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

body {
  margin: 0;
  color: var(--text-color);
  font:
    calc(15px * var(--font-scale, 1)) / 1.55 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

.tiptap {
  outline: none;
  caret-color: var(--accent-color);
}

.editable .tiptap {
  box-sizing: border-box;
  min-height: 132px;
  padding: 14px 16px;
}

.editable::before {
  content: attr(data-placeholder);
  position: absolute;
  inset: 14px 16px auto;
  color: var(--secondary-text-color);
  pointer-events: none;
}

.tiptap * {
  margin: 0;
}

.tiptap > * + *,
.tiptap blockquote > * + * {
  margin-top: 0.6em;
}

h2 {
  font-size: 1.2em;
}

h3 {
  font-size: 1.07em;
}

ul,
ol {
  padding-left: 1.5em;
}

blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--accent-color);
  color: var(--secondary-text-color);
}

a {
  color: var(--accent-color);
}

/* Links do not open here, and a reviewer needs to see where each one leads. */
.read-only a::after {
  content: ' (' attr(href) ')';
  color: var(--secondary-text-color);
}
