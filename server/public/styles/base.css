:root {
  --background: #0b0f17;
  --surface: #141a26;
  --surface-raised: #1d2535;
  --border: #2a3448;
  --text: #f2f5fa;
  --text-muted: #9aa7bd;
  --accent: #3de0f5;
  --on-accent: #04222a;
  --danger: #ff7a87;
  --gold: #f5c451;
  --ring: rgb(242 245 250 / 12%);
  --floor-shadow: rgb(0 0 0 / 45%);
  --margin: 16px;
  --page-width: 1280px;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f4f6fa;
    --surface: #ffffff;
    --surface-raised: #e8ecf4;
    --border: #d9e0eb;
    --text: #0f1623;
    --text-muted: #566279;
    --accent: #00758a;
    --on-accent: #ffffff;
    --danger: #c62b3e;
    --gold: #836100;
    --ring: rgb(15 22 35 / 11%);
    --floor-shadow: rgb(0 0 0 / 20%);
  }
}

@media (min-width: 900px) {
  :root {
    --margin: 32px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100svh;
  background: var(--background);
  color: var(--text);
  font:
    400 0.9375rem/1.47 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

main {
  flex: 1;
}

h1 {
  font-size: clamp(1.375rem, 7vw, 1.75rem);
  font-weight: 600;
  line-height: 1.29;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a {
  color: var(--accent);
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}

.orbit {
  width: 200px;
  margin-inline: auto;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 0.3em;
  color: var(--text);
  font:
    600 1.125rem Orbitron,
    sans-serif;
  letter-spacing: 0.02em;
}

.wordmark svg {
  width: 1.8em;
  height: 1.8em;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 54px;
  padding: 8px 24px;
  border: 1.5px solid var(--accent);
  border-radius: 16px;
  background: var(--accent);
  box-shadow: 0 4px 20px color-mix(in srgb, var(--accent) 26%, transparent);
  color: var(--on-accent);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

/* A page has one filled button: the first visible one of a group. */
.button.outlined,
.button:not([hidden]) ~ .button {
  background: none;
  box-shadow: none;
  color: var(--accent);
}

.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  font-weight: 500;
  text-decoration: none;
}

:is(button, .button, .text-button):active {
  scale: 0.97;
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(1.1);
  }

  :is(.text-button, .site-footer a):hover {
    text-decoration: underline;
  }
}

/* The lit display case: a glow in --glow over a ring pattern that fades downwards. */
.backdrop {
  position: relative;
  isolation: isolate;
}

.backdrop::before,
.backdrop::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
}

.backdrop::before {
  background: radial-gradient(70% 58% at 50% 50%, var(--glow), transparent);
  opacity: 0.42;
}

.backdrop::after {
  background: radial-gradient(circle, transparent 4px, var(--ring) 4.5px 5px, transparent 5.5px)
    top / 22px 22px;
  -webkit-mask-image: linear-gradient(#000, transparent 85%);
  mask-image: linear-gradient(#000, transparent 85%);
}

.site-header {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
  padding: calc(var(--margin) / 2) var(--margin);
}

.site-header a {
  display: flex;
  width: fit-content;
  min-height: 44px;
  text-decoration: none;
}

.site-footer,
.store-links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 12px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.site-footer {
  padding: 12px var(--margin);
}

.site-footer a {
  padding: 13px 8px;
  color: inherit;
  text-decoration: none;
}
