.portraits {
  align-items: center;
  display: flex;
  justify-content: center;
  padding: 4px 0 8px;
}
.portraits img {
  background: var(--surface-variant);
  border: 4px solid var(--surface);
  border-radius: 20px;
  box-shadow: 0 2px 8px #1f293314;
  height: auto;
  width: 32%;
}
.portraits :first-child {
  rotate: -7deg;
}
.portraits :nth-child(2) {
  margin: 0 -4%;
  width: 40%;
  z-index: 1;
}
.portraits :last-child {
  rotate: 7deg;
}
.document .card h2 {
  margin-top: 0;
}
.document .icon-list {
  gap: 12px;
  padding: 0;
}
.icon-list li {
  align-items: center;
  display: flex;
  font-size: 0.875rem;
  gap: 12px;
}
.icon-list .disc {
  height: 40px;
  width: 40px;
}
/* Autofocus scrolls the error and the button into view with the input. */
[autofocus] {
  scroll-margin-bottom: 140px;
}
