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
#type-form:not(:has([name='expires']:checked)) .field:has(#leadDays[aria-invalid='false']) {
  display: none;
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
