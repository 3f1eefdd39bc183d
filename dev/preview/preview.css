.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  overflow: auto;
  background: #39424e;
  font: 500 13px Inter;
}

.phone {
  position: relative;
  display: flex;
  height: min(800px, 100vh);
  max-width: 100vw;
  overflow: hidden;
  border-radius: 20px;
}

/* A phone draws no focus ring inside a field, and the app draws its own border. */
.phone input,
.phone textarea {
  outline: none;
}

/* react-native-web ignores a switch's thumbColor while it is on. */
.phone div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

.overlay {
  position: absolute;
  inset: 72px 12px auto;
  cursor: pointer;
  filter: drop-shadow(0 6px 12px #0006);
}

.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}

.dialog {
  box-sizing: border-box;
  width: 84%;
  padding: 20px 20px 12px;
  border-radius: 24px;
  background: #fff;
  color: #14233a;
  text-align: end;
}

.dialog h2,
.dialog p {
  margin: 0 0 12px;
  text-align: start;
  white-space: pre-line;
}

.dialog p {
  font: 400 14px/20px Inter;
}

.dialog button {
  padding: 12px;
  border: 0;
  background: none;
  color: #0569a8;
  font: 600 14px Inter;
  cursor: pointer;
}

.dialog .destructive {
  color: #be2230;
}

.panel {
  width: 320px;
  max-height: min(800px, 100vh);
  overflow: auto;
  color: #f3f7fc;
}

.panel fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin: 0 0 12px;
  padding: 8px 12px 12px;
  border: 1px solid #5c6775;
  border-radius: 12px;
}

.panel legend {
  padding: 0 4px;
  font-weight: 700;
}

.panel label,
.panel p {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  margin: 0;
}

.panel button,
.panel select {
  min-width: 140px;
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: #222a34;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.phone input:is([type='date'], [type='time']) {
  width: 100%;
  min-height: 48px;
  padding: 0;
  border: 0;
  background: none;
  font: 400 15px Inter;
}

/* On a phone, icons keep their size, and tab labels and display text shrink to fit. */
.phone
  :is(
    [dir='auto']:not([style*='ionicons'], [style*='font-size: 46px'], [role='tab'] *),
    input:not([role='switch']),
    textarea,
    select
  ) {
  zoom: var(--font-scale);
}
