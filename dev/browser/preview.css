/* The app draws its own focus state on text fields, as it must on a phone. */
input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A hidden toast sits off screen, and must not make the page itself scrollable. */
#root {
  position: relative;
  overflow: clip;
}

/*
 * A covered screen keeps its layout on a phone. Without one, FlashList measures each row as zero
 * high and mounts them all.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Phones overlay their scroll indicators instead of reserving width for them. */
* {
  scrollbar-width: none;
}

.date-picker {
  display: grid;
  align-items: center;
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid;
  border-radius: 12px;
  font-size: 16px;
}

.date-picker > * {
  grid-area: 1 / 1;
  min-width: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.date-picker span {
  pointer-events: none;
}

/* The input uses the browser's own date format, so the app's text replaces it until it has focus. */
.date-picker:not(:focus-within) input::-webkit-datetime-edit,
.date-picker:focus-within span {
  opacity: 0;
}

.html-view {
  position: absolute;
  border: 0;
  background: white;
  transform-origin: top left;
}

.print-frame {
  position: fixed;
  visibility: hidden;
}

.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 24px 20px calc(16px + env(safe-area-inset-bottom));
  border: 0;
  border-radius: 16px 16px 0 0;
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
}

.share-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

.share-sheet h2 {
  margin: 0;
  font-size: 17px;
  overflow-wrap: anywhere;
}

.share-sheet p {
  margin: 4px 0 16px;
  font-size: 14px;
  opacity: 0.7;
}

.share-sheet button {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
  outline: none;
  background: rgb(128 128 128 / 18%);
  font: inherit;
  cursor: pointer;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #0c0d10;
}

.desktop-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid #2a2e37;
  border-radius: 32px;
}

.desktop-controls {
  display: flex;
  width: 440px;
  height: min(860px, 100%);
  overflow: hidden;
  border-radius: 16px;
}
