/* The colours mirror apps/mobile/src/shared/lib/theme/tokens.ts. */
:root {
  --background: #f7f8fc;
  --surface-muted: #eef1f7;
  --foreground: #141f33;
  --muted: #5b6475;
  --divider: #dfe3ec;
  --primary: #7c35e8;
  --primary-soft: #efe7fc;
  --on-primary: #ffffff;
  --error: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #060c17;
    --surface-muted: #111a2b;
    --foreground: #ffffff;
    --muted: #a8abb0;
    --divider: #232c3d;
    --primary: #ab8ae6;
    --primary-soft: #201944;
    --on-primary: #060c17;
    --error: #f87171;
  }
}
* {
  box-sizing: border-box;
}
body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 0 20px 32px;
  background: var(--background);
  color: var(--foreground);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 72px;
  border-bottom: 1px solid var(--divider);
}
header a {
  margin-left: auto;
  padding: 12px 0;
}
h1 {
  margin: 24px 0 8px;
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.25;
}
h2 {
  margin: 24px 0 8px;
  font-size: 1.125rem;
}
p,
ul {
  margin: 8px 0;
}
ul {
  padding-left: 20px;
}
a {
  color: var(--primary);
  font-weight: 600;
}
.muted {
  color: var(--muted);
}
.field {
  margin-top: 16px;
}
.field label,
.hint,
.errorlist {
  display: block;
  margin: 6px 4px;
  padding: 0;
  color: var(--muted);
  font-size: 0.8125rem;
  list-style: none;
}
.errorlist {
  color: var(--error);
}
.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}
.field input[aria-invalid] {
  border-color: var(--error);
}
.field input:focus {
  outline: 1px solid var(--primary);
  background: var(--primary-soft);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
}
.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.button {
  display: block;
  width: 100%;
  margin-top: 24px;
  padding: 14px 20px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
