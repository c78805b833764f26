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
  display: flex;
  flex-wrap: wrap;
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
.popup {
  position: absolute;
  inset: calc(100% + 6px) 0 auto;
  z-index: 3;
  padding: 6px;
  border-color: color-mix(in srgb, var(--accent) 25%, transparent);
  border-radius: var(--radius-control);
  box-shadow: var(--popup-shadow);
}
.popup ul {
  max-height: 300px;
  overflow-y: auto;
}
.popup :is(li, p) {
  padding: 7px 10px;
}
.popup li {
  border-radius: 10px;
  cursor: pointer;
}
.popup li:hover {
  background: var(--input);
}
.popup li[aria-selected='true'] {
  outline: 1.5px solid var(--primary);
  outline-offset: -1.5px;
  background: var(--accent-fill);
}
.popup p {
  color: var(--secondary-text);
  font-size: 0.78125rem;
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
