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
