:root {
  --page-width: 760px;
}

.article {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
  padding: 24px var(--margin) 32px;
  line-height: 1.65;
}

.article h2 {
  margin-top: 32px;
  font-size: 1.125rem;
}

.article :is(p, li) {
  margin-top: 8px;
  color: var(--text-muted);
}

.article ul {
  padding-left: 20px;
}

.article li::marker {
  color: var(--accent);
}

.summary {
  margin-top: 16px;
  padding: 12px 20px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.summary .button {
  max-width: 360px;
  margin-top: 16px;
}

.article details {
  border-bottom: 1px solid var(--border);
}

.article details[open] {
  padding-bottom: 16px;
}

.article summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px 4px 16px 0;
  font-weight: 500;
  cursor: pointer;
}

.article summary::-webkit-details-marker {
  display: none;
}

.article summary::after {
  content: '';
  padding: 3.5px;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

.article details[open] summary::after {
  rotate: 225deg;
}

.article summary + p {
  margin-top: 0;
}
