.conversation-header {
  align-items: center;
  display: flex;
  gap: 12px;
  padding: 4px 0;
}
.conversation-header h1 {
  font-size: 1.25rem;
}
.conversation-header .disc {
  height: 52px;
  width: 52px;
}
.message {
  align-self: flex-start;
  display: grid;
  gap: 4px;
  justify-items: start;
  max-width: 85%;
}
.message p {
  background: var(--surface);
  border: 1px solid var(--outline-variant);
  border-radius: 20px 20px 20px 6px;
  padding: 10px 14px;
  white-space: pre-wrap;
}
.message.finder {
  align-self: flex-end;
  justify-items: end;
}
.message.finder small {
  text-align: end;
}
.message.finder p {
  background: var(--brand);
  border: 0;
  border-radius: 20px 20px 6px;
  color: var(--on-brand);
}
#thread-status:empty {
  margin-top: -10px;
}
.advice {
  padding-block: 4px;
}
.advice[open] {
  padding-bottom: 14px;
}
.advice ul {
  display: grid;
  font-size: 0.875rem;
  gap: 6px;
  padding-left: 20px;
}
