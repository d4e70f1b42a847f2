.document {
  gap: 12px;
  padding: 12px 20px 24px;
}
.document h2 {
  margin-top: 12px;
}
.document p,
.document li {
  line-height: 1.5;
}
.document ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
.document label {
  font-size: 0.875rem;
  font-weight: 600;
}
.document .wordmark {
  align-items: center;
  align-self: flex-start;
  display: flex;
  font-weight: 700;
  gap: 8px;
  min-height: 44px;
  text-decoration: none;
}
.document .danger {
  background: var(--error);
  color: var(--on-error);
}
.document nav {
  border-top: 1px solid var(--outline-variant);
  column-gap: 20px;
  display: flex;
  flex-wrap: wrap;
  font-size: 0.875rem;
  margin-top: 20px;
}
.document nav a {
  padding: 13px 0;
}
