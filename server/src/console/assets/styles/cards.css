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
