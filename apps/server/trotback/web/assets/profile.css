.cover {
  background: linear-gradient(135deg, var(--primary-container), var(--surface-variant));
  display: grid;
  height: min(62vw, 320px);
  object-fit: cover;
  object-position: center 30%;
  width: 100%;
}
.lost-banner {
  align-items: center;
  background: var(--error);
  color: var(--on-error);
  display: flex;
  font-size: 0.875rem;
  gap: 10px;
  padding: 10px 16px;
}
/* Makes room for the banner, so that Send stays on the first screen. */
.lost-banner + a .cover {
  height: min(50vw, 320px);
}
.lost-description {
  white-space: pre-line;
}
.cover-placeholder {
  color: var(--primary);
  height: 160px;
  place-items: center;
}
.cover-placeholder svg {
  height: 72px;
  stroke-width: 1.5;
  width: 72px;
}
.details {
  padding: 0;
}
.details div {
  align-items: baseline;
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  padding: 12px 14px;
}
.details div + div {
  border-top: 1px solid var(--outline-variant);
}
.details dd {
  flex: 1 1 8rem;
}
.details dt {
  color: var(--text-secondary);
  flex: 0 0 6.5rem;
  font-size: 0.875rem;
}
