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

@keyframes disappear {
  to {
    opacity: 0;
    visibility: hidden;
  }
}
