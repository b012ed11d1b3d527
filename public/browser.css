/* Only for the browser build: the page frame, and mends for libraries made for phones. */
html,
body,
#root {
  height: 100%;
}
html.dark {
  color-scheme: dark;
}
body {
  overflow: hidden;
  background: var(--background);
}
#root {
  display: flex;
}

/* A covered screen keeps its layout, or its old animations would replay each time it came back. */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  /* That hides only its children, and a screen that is drawn ahead lies on top. */
  opacity: 0;
  pointer-events: none;
}

/* Each weight is a font family of its own, which must not be made bolder again. */
body * {
  font-synthesis: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
input[aria-invalid='true'] {
  outline-color: var(--danger);
}

/* The real input lies unseen over the app's own button, until someone types into it. */
.picker-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  background: transparent;
  color: transparent;
  font: 0.875rem Inter_500Medium;
  text-align: center;
  cursor: pointer;
}
.picker-input::-webkit-calendar-picker-indicator {
  display: none;
}
.picker-input:not(.is-typing)::-webkit-datetime-edit {
  opacity: 0;
}
.picker-input.is-typing {
  background: var(--surface);
  color: var(--foreground);
}

/* Gesture handlers switch touch scrolling off. Only the grip needs that. */
[style*='touch-action: none'] {
  touch-action: pan-y !important;
}
/* They also set these after the list is drawn, which would restyle all of Settings twice. */
#settings-list {
  touch-action: auto !important;
  user-select: none;
}
.drag-grip {
  touch-action: none !important;
  cursor: grab !important;
}
