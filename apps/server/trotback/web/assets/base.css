:root {
  color-scheme: light dark;
  --background: #fff9f0;
  --surface: #fff;
  --surface-variant: #fff2e1;
  --text: #1f2933;
  --text-secondary: #69707e;
  --brand: #ff715b;
  --on-brand: #1f2933;
  --primary: #c63c2a;
  --primary-container: #ffedea;
  --outline: #919191;
  --outline-variant: #efe6da;
  --error: #d1212b;
  --on-error: #fff;
  --success: #008037;
  --success-container: #e3f8eb;
  --warning: #9d6302;
  --warning-container: #fef3e0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1117;
    --surface: #161b22;
    --surface-variant: #21262d;
    --text: #f0f6fc;
    --text-secondary: #8b949e;
    --primary: #ff715b;
    --primary-container: #332629;
    --outline: #60676e;
    --outline-variant: #30363d;
    --error: #f9524a;
    --on-error: #0d1117;
    --success: #3fb950;
    --success-container: #1b2f28;
    --warning: #d29922;
    --warning-container: #2e2b22;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
main {
  margin: auto;
  max-width: 32rem;
}
h1 {
  font-size: 1.875rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.25rem;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
small,
.secondary {
  color: var(--text-secondary);
  display: block;
  font-size: 0.875rem;
}
small {
  font-size: 0.75rem;
}
svg {
  fill: none;
  flex: none;
  height: 20px;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  width: 20px;
}
.content {
  padding: 12px 16px 24px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.centered {
  text-align: center;
}
.card {
  background: var(--surface);
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  gap: 8px;
  padding: 14px;
}
.notice {
  border-radius: 12px;
  display: flex;
  font-size: 0.875rem;
  gap: 10px;
  padding: 12px;
}
.success {
  background: var(--success-container);
  color: var(--success);
}
.warning {
  background: var(--warning-container);
  color: var(--warning);
}
.disc {
  background: var(--primary-container);
  border-radius: 50%;
  color: var(--primary);
  display: grid;
  flex: none;
  height: 96px;
  object-fit: cover;
  place-items: center;
  width: 96px;
}
.disc svg {
  height: 45%;
  width: 45%;
}
.empty-state {
  display: grid;
  gap: 24px;
  justify-items: center;
  padding: 28vh 24px 24px;
  text-align: center;
}
.empty-state h1 {
  font-size: 1.5rem;
}
