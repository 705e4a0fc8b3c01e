.panel-page {
  --glow: #2dd4bf;

  display: flex;
  flex-direction: column;
  align-items: center;
  gap: clamp(16px, 5vh, 48px);
  padding: clamp(16px, 6vh, 72px) var(--margin) 16px;
}

.panel-page::before {
  background: radial-gradient(max(50vw, 340px) max(40vw, 300px) at 50% 0, var(--glow), transparent);
  opacity: 0.3;
}

.panel-page::after {
  height: clamp(110px, 24vh, 240px);
}

.panel-page .wordmark {
  font-size: 1.5rem;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  width: 100%;
  max-width: 440px;
}

.panel h1,
.introduction {
  text-align: center;
  text-wrap: balance;
}

.introduction {
  margin-block: -8px 8px;
  color: var(--text-muted);
}

.message {
  margin-block: auto;
  padding-bottom: 10vh;
}

/* The logo's top face has no contrast against a light teal. */
@media (prefers-color-scheme: light) {
  .panel-page {
    --glow: #8b7bff;
  }
}

@media (min-width: 600px) {
  .panel-page {
    justify-content: center;
    gap: 32px;
  }

  .panel-page::after {
    height: 60vh;
  }

  .panel {
    margin-block: 0;
    padding: 32px;
    border: 1px solid var(--border);
    border-radius: 28px;
    background: var(--surface);
  }
}
