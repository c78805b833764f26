/* Elements */

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding-block: 96px;
}
body {
  color: var(--text);
  background: var(--backdrop-end);
  font:
    400 0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body::before {
  content: '';
  position: fixed;
  inset: 0;
  z-index: -1;
  background:
    radial-gradient(70% 340px at 60% -60px, var(--glow), transparent),
    linear-gradient(var(--backdrop-start), var(--backdrop-end));
}
h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.01em;
}
a {
  color: inherit;
  text-decoration: none;
}
ul,
ol,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}
button,
input,
select {
  color: inherit;
  font: inherit;
}
button,
summary,
label:has(input) {
  cursor: pointer;
}
summary {
  color: var(--accent);
  font-weight: 600;
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
kbd {
  min-width: 20px;
  padding: 1px 5px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 6px;
  font:
    600 0.6875rem/1.45 Inter,
    sans-serif;
  text-align: center;
  white-space: nowrap;
}
progress {
  width: 100%;
  height: 7px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--neutral-fill);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--primary);
  transition: width 200ms;
}
progress::-moz-progress-bar {
  background: var(--primary);
}
dialog.card {
  width: min(420px, 100% - 32px);
  margin: auto;
  border-radius: var(--radius-sheet);
  color: inherit;
}
dialog::backdrop {
  background: rgb(4 10 20 / 55%);
}

/* Tones and text */

.accent,
.button {
  --tone: var(--accent);
  --tone-fill: var(--accent-fill);
}
.success {
  --tone: var(--success);
  --tone-fill: var(--success-fill);
}
.warning {
  --tone: var(--warning);
  --tone-fill: var(--warning-fill);
}
.danger {
  --tone: var(--danger);
  --tone-fill: var(--danger-fill);
}
.neutral {
  --tone: var(--secondary-text);
  --tone-fill: var(--neutral-fill);
}
.secondary,
small {
  color: var(--secondary-text);
}
small {
  font-size: 0.78125rem;
}
.accent-text {
  color: var(--accent);
}
.danger-text {
  color: var(--danger);
}
.warning-text {
  color: var(--warning);
}
.emphasized {
  font-weight: 800;
}
.section-label,
thead th {
  color: var(--secondary-text);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}
.stack > .section-label {
  margin: 8px 0 -6px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link:focus {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 5;
}
