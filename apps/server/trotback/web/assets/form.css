input,
textarea,
select,
button {
  background: var(--surface);
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: inherit;
  font: inherit;
  min-width: 0;
  padding: 12px 14px;
}
textarea {
  resize: vertical;
}
select {
  appearance: none;
  grid-area: 2 / 1;
}
select + svg {
  grid-area: 2 / 1;
  margin: auto 12px auto auto;
  pointer-events: none;
}
::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}
[aria-invalid] {
  border-color: var(--error);
}
button {
  cursor: pointer;
  font-weight: 600;
}
button:active {
  transform: scale(0.97);
}
.button {
  align-items: center;
  background: var(--brand);
  border: 0;
  color: var(--on-brand);
  display: flex;
  gap: 8px;
  justify-content: center;
  min-height: 52px;
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}
.field-pair,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.field-pair input {
  flex: 1 1 8.5rem;
}
.chips button {
  border-color: var(--outline-variant);
  border-radius: 22px;
  font-size: 0.875rem;
}
.chips [aria-pressed='true'] {
  background: var(--primary-container);
  border-color: var(--primary);
  color: var(--primary);
}
.switch-row {
  align-items: center;
  display: flex;
  gap: 12px;
  min-height: 44px;
  padding-block: 4px;
}
.switch-row span {
  flex: 1;
}
[role='switch'] {
  appearance: none;
  background: radial-gradient(circle, #fff 11px, #fff0 12px) left / 28px no-repeat var(--outline);
  border: 0;
  border-radius: 14px;
  height: 28px;
  transition: background-position 150ms;
  width: 48px;
}
[role='switch']:checked {
  background-color: var(--brand);
  background-position: right;
}
[type='radio'] {
  accent-color: var(--primary);
  height: 20px;
  width: 20px;
}
.field {
  display: grid;
  font-size: 0.875rem;
  font-weight: 600;
  gap: 4px;
}
.field > * {
  font-size: 1rem;
  font-weight: 400;
}
.field-error:empty {
  display: none;
}
.button.tonal {
  background: var(--surface-variant);
  color: var(--text);
  flex: auto;
  font-size: 0.875rem;
  min-height: 44px;
}
.text-link {
  align-items: center;
  color: var(--primary);
  display: flex;
  font-size: 0.875rem;
  font-weight: 600;
  gap: 8px;
  justify-content: center;
  min-height: 44px;
  text-decoration: none;
}
summary {
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
[open] > .switch-row svg:last-child {
  rotate: 180deg;
}
#send-button:disabled svg {
  display: none;
}
#send-button:disabled::before {
  animation: spin 800ms linear infinite;
  border: 2px solid;
  border-radius: 50%;
  border-top-color: transparent;
  content: '';
  height: 16px;
  width: 16px;
}
@keyframes spin {
  to {
    rotate: 360deg;
  }
}
/* Keeps Send on the profile's first screen, however much stands above it. */
@media (min-height: 620px) {
  html {
    scroll-padding-bottom: 80px;
  }
  .contact-form .send-bar {
    background: var(--surface);
    bottom: 0;
    margin: -6px 0;
    padding: 6px 0;
    position: sticky;
  }
}
