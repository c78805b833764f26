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

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
