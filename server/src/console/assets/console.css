/* Tokens: the same values as the phone's theme. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('inter-latin-600-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('inter-latin-700-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('inter-latin-800-normal.woff2');
}

:root {
  --backdrop-start: #eef4fc;
  --backdrop-end: #e0eaf7;
  --glow: rgb(38 104 186 / 30%);
  --card: #fff;
  --input: #f2f7fc;
  --neutral-fill: #e7f0f8;
  --border: rgb(12 24 43 / 8%);
  --text: #0b1524;
  --secondary-text: #52617a;
  --accent: #17497f;
  --accent-fill: #e1edfb;
  --success: #176b3d;
  --success-fill: #e0f3e7;
  --warning: #8a5612;
  --warning-fill: #fcefd8;
  --danger: #b92b35;
  --danger-fill: #fce9ea;
  --chart-vigente: #2e9e5f;
  --chart-por-vencer: #eba53a;
  --chart-vencido: #d9434b;
  --chart-faltante: #c3cedc;
  --primary: #2f6db5;
  --button-gradient: linear-gradient(#2f6db5, #1f5490);
  --hero-gradient: linear-gradient(135deg, #0f2e57, #14406f 55%, #1b5290);
  --hero-text: #fff;
  --hero-secondary-text: #d3e1f3;
  --hero-fill: rgb(255 255 255 / 7%);
  --hero-border: rgb(255 255 255 / 20%);
  --marker: #6fdfa0;
  --viewer: #22324a;
  --shadow: 0 8px 22px rgb(20 64 111 / 8%);
  --radius-tile: 13px;
  --radius-control: 16px;
  --radius-card: 22px;
  --radius-hero: 24px;
  --radius-sheet: 28px;
  --radius-pill: 999px;
  --target-size: 44px;
  --compact-target-size: 34px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop-start: #090b0f;
    --backdrop-end: #040506;
    --glow: rgb(47 109 181 / 42%);
    --card: #111419;
    --input: #171b22;
    --neutral-fill: #1e232c;
    --border: rgb(255 255 255 / 9%);
    --text: #f4f6f9;
    --secondary-text: #9aa6b6;
    --accent: #8fc0ff;
    --accent-fill: #17283f;
    --success: #6fdfa0;
    --success-fill: #162c23;
    --warning: #ffc97e;
    --warning-fill: #322818;
    --danger: #ff8b8b;
    --danger-fill: #351c20;
    --chart-faltante: #3a4350;
    --hero-gradient: linear-gradient(135deg, #0b1626, #0f2340 55%, #14335c);
    --viewer: #171b22;
    --shadow: 0 8px 22px rgb(0 0 0 / 30%);
  }
}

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

/* Layout */

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack:empty {
  display: none;
}
.stack.compact {
  gap: 10px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions.centered {
  justify-content: center;
}
.actions.end {
  justify-content: flex-end;
}
.actions.between {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
  gap: 16px;
}
.columns.review {
  grid-template-columns: minmax(0, 1fr) 440px;
}
.narrow {
  max-width: 620px;
}
.shell {
  display: grid;
  grid-template-columns: 284px minmax(0, 1fr);
}
.content {
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: 28px 32px 32px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}
.page-title {
  flex: 1 1 200px;
}

/* Navigation */

.sidebar {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  height: calc(100dvh - 32px);
  margin: 16px 0 16px 16px;
  padding: 16px 12px 12px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-hero);
  background: var(--card);
  box-shadow: var(--shadow);
}
.sidebar-header,
.brand,
.menu a,
.menu-account,
.progress-header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand {
  flex: 1;
  min-width: 0;
  padding-inline: 4px;
}
.brand .row-text strong {
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.2;
}
.brand-logo {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 10px;
  border-radius: var(--radius-tile);
  background: var(--hero-gradient);
}
.logo {
  display: block;
  fill: var(--hero-text);
}
.logo path {
  fill: none;
  stroke: var(--hero-text);
  stroke-width: 3.4;
  stroke-linejoin: round;
}
.logo-marker {
  fill: var(--marker);
}
.sidebar .row-text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.menu {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}
.menu .section-label {
  padding: 24px 12px 6px;
}
.menu a {
  min-height: var(--target-size);
  padding-inline: 12px;
  border-radius: var(--radius-tile);
  color: var(--secondary-text);
  font-weight: 600;
}
.menu a:last-of-type {
  margin-bottom: 12px;
}
.menu a:hover {
  background: var(--input);
  color: var(--text);
}
.menu a[aria-current='page'] {
  background: var(--accent-fill);
  color: var(--accent);
  font-weight: 700;
}
.menu .badge {
  margin-left: auto;
}
.menu-account {
  gap: 8px;
  margin-top: auto;
  padding: 12px 0 0 4px;
  border-top: 1px solid var(--border);
}
.sidebar .menu-button {
  display: none;
}

/* Buttons */

.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target-size);
  padding: 0 18px;
  border: 1px solid color-mix(in srgb, var(--tone) 42%, transparent);
  border-radius: var(--radius-control);
  background: var(--tone-fill);
  color: var(--tone);
  font-weight: 700;
  white-space: nowrap;
  transition:
    scale 100ms,
    filter 100ms;
}
.button.filled {
  border-color: transparent;
  background: var(--button-gradient) border-box;
  color: var(--hero-text);
}
.button.small {
  min-height: var(--compact-target-size);
  padding-inline: 12px;
  border-radius: var(--radius-tile);
  font-size: 0.8125rem;
}
.button.large {
  min-height: 52px;
  font-size: 0.9375rem;
}
.button:disabled {
  opacity: 0.55;
  cursor: not-allowed;
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target-size);
  height: var(--target-size);
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--card);
}
.icon-button.plain {
  border-color: transparent;
  background: none;
}
:is(.button, .icon-button, .chip, a.tile):hover {
  filter: brightness(0.96);
}
:is(.button, .icon-button, .chip):active {
  scale: 0.97;
}
.button[aria-busy='true']::before,
form[aria-busy='true'] button.button:not([type])::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}
.text-link {
  align-self: center;
  padding: 12px;
  color: var(--accent);
  font-weight: 700;
}
.text-link:hover,
.note a {
  text-decoration: underline;
}

/* Cards and lists */

.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
}
.card.padded {
  padding: 20px;
}
.list {
  overflow: hidden;
}
.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 16px;
}
.row.top {
  align-items: flex-start;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row > .icon {
  width: 16px;
  color: var(--secondary-text);
}
.row:has(.row-link):is(:hover, :focus-within),
.row:has(:checked) {
  background: var(--input);
}
.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.row-text strong {
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 700;
}
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: var(--radius-card);
}
.row-link:focus-visible {
  outline: 0;
}
.row-link:focus-visible::after {
  outline: 2px solid var(--accent);
  outline-offset: -4px;
}
.row :is(.button, .checkbox) {
  position: relative;
  z-index: 1;
}
.row .checkbox {
  justify-content: center;
  width: 40px;
  min-height: var(--target-size);
}
.row-details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.account-details {
  display: grid;
  grid-template-columns: 130px 160px 170px;
  justify-items: start;
}
.account-details form {
  justify-self: end;
}
.suggestion-details {
  display: grid;
  grid-template-columns: 160px 180px 160px;
  justify-items: start;
}
.file-path {
  color: var(--secondary-text);
}
.avatar,
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-tile);
  background: var(--tone-fill);
  color: var(--tone);
  font-weight: 800;
}
.avatar {
  border-radius: 50%;
}
.badge {
  max-width: 100%;
  padding: 4px 10px;
  border-radius: var(--radius-tile);
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.71875rem;
  font-weight: 700;
}
.badge.missing {
  outline: 1px dashed var(--chart-faltante);
  outline-offset: -1px;
  color: var(--secondary-text);
  font-weight: 400;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}
.tile {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
}
.tile strong,
#progress-percent {
  font-size: 1.3125rem;
  font-weight: 800;
  line-height: 1.2;
  font-variant-numeric: tabular-nums;
}
.tile[aria-current='true'] {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}
.card.action-bar {
  border-color: color-mix(in srgb, var(--accent) 25%, transparent);
}
.action-bar {
  position: sticky;
  bottom: 16px;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 12px 12px 20px;
}
.table {
  width: 100%;
  border-collapse: collapse;
  text-align: left;
  overflow-wrap: break-word;
}
.table :is(th, td) {
  padding: 9px 12px 9px 0;
}
.table tbody tr {
  border-top: 1px solid var(--border);
}
.table tbody th {
  font-weight: 600;
}
.table.numeric :is(th, td):not(:first-child) {
  padding-right: 0;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.status-dot {
  display: inline-block;
  width: 9px;
  height: 9px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--chart-faltante);
}
.status-dot.vigente {
  background: var(--chart-vigente);
}
.status-dot.por_vencer {
  background: var(--chart-por-vencer);
}
.status-dot.vencido {
  background: var(--chart-vencido);
}
.changes {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
  font-size: 0.78125rem;
}
.changes > div {
  padding: 6px 12px;
  border-radius: var(--radius-tile);
  background: var(--input);
  color: var(--secondary-text);
}
.changes dt {
  font-size: 0.71875rem;
}
.changes ins {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.changes .icon {
  width: 12px;
  height: 12px;
  vertical-align: -1px;
}

/* Hero */

.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 32px;
  border: 1px solid var(--border);
  border-radius: var(--radius-hero);
  background:
    radial-gradient(circle at calc(100% - 70px) 100%, var(--hero-fill) 190px, transparent 191px),
    var(--hero-gradient);
  background-origin: border-box;
  color: var(--hero-text);
}
.hero :is(p, dt) {
  max-width: 460px;
  color: var(--hero-secondary-text);
}
.hero h2 {
  font-size: clamp(1.375rem, 4vw, 2.125rem);
  letter-spacing: -0.02em;
}
.hero .button,
.hero-counters {
  margin-top: 16px;
}
.hero-counters {
  display: grid;
  grid-template-columns: repeat(4, max-content);
  gap: 8px 32px;
}
.hero-counters dd {
  font-size: 1.3125rem;
  font-weight: 800;
}
.ring {
  display: grid;
  flex: none;
  place-items: center;
  width: clamp(104px, 14vw, 148px);
  text-align: center;
}
.ring > * {
  grid-area: 1 / 1;
}
.ring svg {
  rotate: -90deg;
  fill: none;
  stroke: var(--hero-border);
  stroke-width: 9;
}
.ring-value {
  stroke: var(--marker);
  stroke-linecap: round;
}
.ring strong {
  display: block;
  color: var(--hero-text);
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.1;
}

/* Forms */

.date-text {
  float: right;
  font-size: 0.8125rem;
  font-weight: 700;
}
.field > label[for],
.field legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 600;
}
.control,
.search {
  position: relative;
  display: flex;
  align-items: center;
}
.control :is(input, select),
.search input {
  width: 100%;
  min-width: 0;
  height: var(--target-size);
  padding: 0 14px;
  border: 1.5px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--input);
  font-size: 0.9375rem;
  text-overflow: ellipsis;
  appearance: none;
}
.control:has(.icon) :is(input, select) {
  padding-right: var(--target-size);
}
.control > .icon {
  position: absolute;
  right: 14px;
  width: 16px;
  color: var(--secondary-text);
  pointer-events: none;
}
.control .icon-button {
  position: absolute;
  right: 2px;
  color: var(--secondary-text);
}
:is(.control, .search) :is(input, select):focus-within {
  border-color: var(--primary);
  outline: 3px solid color-mix(in srgb, var(--primary) 30%, transparent);
  outline-offset: 0;
}
.field .control [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger-fill);
}
::placeholder {
  color: var(--secondary-text);
}
.search input {
  padding-left: 44px;
  background: var(--card);
}
.search .icon {
  position: absolute;
  left: 14px;
  color: var(--secondary-text);
}
.field-hint,
.field-error {
  display: flex;
  gap: 6px;
  margin-top: 4px;
  color: var(--secondary-text);
  font-size: 0.78125rem;
}
.field-hint .icon {
  width: 13px;
  height: 18px;
  color: var(--accent);
}
.field-error {
  color: var(--danger);
  font-weight: 600;
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}
[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--compact-target-size);
  font-weight: 600;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
div + .chips {
  margin-top: 6px;
}
.chip,
.option {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--compact-target-size);
  padding: 4px 12px;
  border: 1.5px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  text-align: left;
}
.chip {
  font-size: 0.8125rem;
  font-weight: 600;
}
.option {
  gap: 12px;
  padding: 12px 14px;
  border-radius: var(--radius-control);
}
.option + .option {
  margin-top: 8px;
}
:is(.chip, .option):has(:checked),
button.chip {
  border-color: color-mix(in srgb, var(--accent) 42%, transparent);
  background: var(--accent-fill);
  color: var(--accent);
}
.filters {
  display: grid;
  grid-template-columns: minmax(0, 1.4fr) repeat(4, minmax(0, 1fr)) auto;
  align-items: end;
  gap: 12px;
}
.filters.single {
  grid-template-columns: minmax(0, 1fr) auto;
}
.shortcuts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 5px;
  color: var(--secondary-text);
  font-size: 0.78125rem;
}
.drop-zone {
  text-wrap: balance;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  padding: 44px 20px 36px;
  border: 1.5px dashed color-mix(in srgb, var(--accent) 42%, transparent);
  border-radius: var(--radius-card);
  background: var(--card);
  text-align: center;
}
.drop-zone.dragging {
  border-style: solid;
  background: var(--accent-fill);
}
.drop-zone:has(~ #import-result:not(:empty)) {
  flex-flow: row wrap;
  justify-content: space-between;
  padding: 16px 20px;
  border: 1.5px solid var(--chart-vigente);
  text-align: left;
}
.drop-zone:has(~ #import-result:not(:empty)) :is(.empty-icon, p),
#import-result:not(:empty) + #import-guide {
  display: none;
}

/* Feedback */

.note {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--radius-control);
  background: var(--tone-fill);
  color: var(--tone);
  font-weight: 600;
}
:is(.content, .content > .stack:not(.card), .toast) > .note {
  border: 1px solid color-mix(in srgb, var(--tone) 20%, transparent);
}
.toast {
  position: fixed;
  inset: 16px 16px auto;
  z-index: 4;
  width: fit-content;
  max-width: 560px;
  margin-inline: auto;
  border-radius: var(--radius-control);
  box-shadow: var(--shadow);
  pointer-events: none;
  animation: disappear 300ms 5s forwards;
}
.toast[data-tone='danger'] {
  animation-delay: 15s;
}
.empty-state {
  text-wrap: balance;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 420px;
  margin-inline: auto;
  padding: 64px 16px 48px;
  text-align: center;
}
.empty-state .button {
  margin-top: 12px;
}
.empty-icon {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--card);
  box-shadow: 0 0 0 14px var(--accent-fill);
  color: var(--accent);
}
.empty-icon .icon {
  width: 34px;
  height: 34px;
}

/* Document review */

.viewer {
  position: sticky;
  top: 16px;
  height: calc(100dvh - 136px);
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--viewer);
  color: var(--hero-text);
}
.viewer-page {
  height: 100%;
  padding: 16px 16px 72px;
  overflow: auto;
}
.viewer-page img {
  display: block;
  width: 100%;
  aspect-ratio: auto 17 / 22;
  border-radius: 6px;
  background: var(--hero-fill);
}
.viewer-page img.zoomed {
  width: max(200%, 900px);
}
.viewer-page p {
  padding: 96px 24px;
  text-align: center;
}
.viewer-toolbar {
  position: absolute;
  inset: auto 0 12px;
  display: flex;
  align-items: center;
  width: fit-content;
  margin-inline: auto;
  padding-inline: 6px;
  border: 1px solid var(--hero-border);
  border-radius: var(--radius-pill);
  background: var(--viewer);
  font-weight: 700;
}
.viewer :focus-visible {
  outline-color: var(--hero-text);
}
.review-actions {
  position: sticky;
  bottom: 0;
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px;
  padding-block: 6px;
  background: var(--card);
}

/* Signed-out pages */

.public {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--hero-gradient);
}
.public-brand {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 56px 16px 32px;
  color: var(--hero-secondary-text);
}
.public-brand strong {
  color: var(--hero-text);
  font-size: 2.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.public-logo {
  width: 108px;
  height: 108px;
  margin-bottom: 28px;
  padding: 28px;
  border: 1px solid var(--hero-border);
  border-radius: 50%;
  outline: 1px solid var(--hero-border);
  outline-offset: 16px;
  background: var(--hero-fill);
  box-shadow: 0 0 0 16px var(--hero-fill);
}
.public-panel {
  display: grid;
  place-items: center;
  padding: 28px 24px;
  border-radius: var(--radius-sheet) 0 0 var(--radius-sheet);
  background: var(--card);
}
.public-panel > .stack {
  width: min(100%, 420px);
}
.public-panel .control input {
  height: 52px;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
@keyframes disappear {
  to {
    opacity: 0;
    visibility: hidden;
  }
}

/* Narrower windows */

@media (width < 1240px) {
  .row:has(.row-details) {
    flex-wrap: wrap;
  }
  .row-details {
    display: flex;
    order: 1;
    gap: 6px 8px;
    width: 100%;
    padding-left: 52px;
  }
  .columns,
  .columns.review {
    grid-template-columns: minmax(0, 1fr);
  }
  .viewer {
    position: relative;
    top: 0;
    height: min(120vw, 560px);
  }
  .review-actions {
    position: static;
  }
  .filters {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .filters:not(.single) > :is(:first-child, :last-child) {
    grid-column: 1 / -1;
  }
}

@media (width < 860px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
    margin: 12px 16px 0;
    padding: 8px;
  }
  .brand {
    padding: 0;
  }
  .sidebar .menu-button {
    display: grid;
  }
  .sidebar:has([aria-expanded='false']) .menu,
  .wide-only {
    display: none;
  }
  .content {
    padding: 20px 16px 24px;
  }
  .card.padded {
    padding: 16px;
  }
  .page-title:first-child {
    flex-basis: auto;
  }
  .toast {
    top: 12px;
    width: auto;
  }
  .toast .note {
    align-items: center;
    min-height: 62px;
  }
  .tile:last-child:nth-child(odd) {
    grid-column: span 2;
  }
  .hero {
    padding: 20px;
  }
  .hero-counters {
    grid-template-columns: repeat(2, max-content);
    column-gap: 20px;
  }
  .tile {
    padding: 12px;
  }
  .action-bar {
    bottom: 8px;
    padding: 12px 16px;
  }
  .action-bar .button {
    width: 100%;
  }
  .public {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .public-panel {
    align-items: start;
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  }
}

@media (width < 860px), (pointer: coarse) {
  :root {
    --compact-target-size: var(--target-size);
  }
  kbd,
  .shortcuts {
    display: none;
  }
  /* Safari on iOS zooms the page into a field with smaller text. */
  .control :is(input, select),
  .search input {
    font-size: 1rem;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
