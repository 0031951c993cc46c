/* A phone's multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
.dev-console {
  --page: light-dark(#ece7de, #090e0c);
  --surface: light-dark(#fff, #17221e);
  --surface-variant: light-dark(#f1ece3, #222f29);
  --outline: light-dark(#d9d4ca, #2d3a35);
  --text: light-dark(#102d23, #ebf2ef);
  --secondary-text: light-dark(#50625b, #a6b5af);
  --primary: light-dark(#1e6d54, #8fd5ba);
  --on-primary: light-dark(#fff, #032017);
  --primary-container: light-dark(#d6f1e5, #1e3e32);
  --danger: light-dark(#9e3e0e, #f8b287);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  gap: 40px;
  justify-content: center;
  align-items: center;
  padding-left: 40px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}
.phone-frame {
  position: relative;
  flex: none;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border: 10px solid #1b1f1d;
  border-radius: 54px;
  box-shadow:
    0 0 0 1.5px #59605c,
    0 24px 60px #0004;
}
.phone-frame iframe {
  display: block;
  height: 100%;
  border: 0;
}
.phone-frame > span {
  position: absolute;
  pointer-events: none;
}
.phone-time {
  top: 15px;
  left: 38px;
  color: #fff;
  font-size: 15px;
  font-weight: 600;
  mix-blend-mode: difference;
}
.phone-camera {
  top: 11px;
  left: calc(50% - 50px);
  width: 100px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}
.phone-home-indicator {
  bottom: 8px;
  left: calc(50% - 65px);
  width: 130px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
  mix-blend-mode: difference;
}
.panel {
  box-sizing: border-box;
  flex: 1;
  max-width: 1140px;
  height: 100vh;
  overflow-y: auto;
  padding: 28px 40px 12px 0;
}
.panel :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
}
.panel h1 {
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.panel h2 {
  font-size: 16px;
  font-weight: 800;
}
.panel :is(p, time),
.panel-status,
.panel-field > span {
  color: var(--secondary-text);
}
.panel header {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: baseline;
}
.panel :is(button, select, input) {
  font: inherit;
  cursor: pointer;
}
.panel :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.panel-columns {
  margin-top: 20px;
  columns: 340px;
  column-gap: 16px;
}
.panel-section {
  display: grid;
  gap: 12px;
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}
.panel-status,
.panel time {
  flex: none;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}
.panel-clock strong {
  margin-right: 6px;
  color: var(--text);
  font-size: 32px;
  line-height: 1;
  font-variant-numeric: tabular-nums;
}
.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.panel .panel-button {
  padding: 7px 13px;
  border: 1px solid var(--outline);
  border-radius: 99px;
  background: var(--surface);
  color: var(--text);
  font-size: 13px;
  font-weight: 600;
}
.panel .panel-button[data-variant='primary'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.panel .panel-button[data-variant='danger'] {
  color: var(--danger);
}
.panel .panel-button:enabled:hover {
  border-color: var(--primary);
}
.panel .panel-button:enabled:active {
  scale: 0.97;
}
.panel .panel-button:disabled {
  opacity: 0.45;
  cursor: default;
}
.panel-field {
  display: grid;
  gap: 4px;
  font-size: 13px;
}
.panel-field select {
  padding: 8px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
}
.panel-segments {
  display: flex;
  padding: 3px;
  border-radius: 99px;
  background: var(--surface-variant);
}
.panel .panel-segments button {
  flex: auto;
  padding: 6px 4px;
  border: 0;
  border-radius: 99px;
  background: none;
  color: var(--secondary-text);
  font-weight: 600;
}
.panel .panel-segments button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
.panel-toggle {
  display: flex;
  justify-content: space-between;
  align-items: center;
  cursor: pointer;
}
.panel-toggle input {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, var(--surface) 7.5px, transparent 8.5px) left / 22px no-repeat #75847e;
  transition: background 150ms;
  appearance: none;
}
.panel-toggle input:checked {
  background-color: var(--primary);
  background-position: right;
}
.panel-alerts {
  display: grid;
  gap: 8px;
  max-height: 340px;
  overflow-y: auto;
  list-style: none;
}
.panel-alerts:empty {
  display: none;
}
.panel-alerts li {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border: 1px dashed var(--outline);
  border-radius: 12px;
}
.panel-alerts li[data-state='displayed'] {
  border: 1px solid var(--primary);
  background: var(--primary-container);
}
.panel .panel-alerts .panel-button {
  padding: 3px 11px;
  font-size: 12px;
}
