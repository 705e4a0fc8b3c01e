form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.field + .button {
  margin-top: 8px;
}

label,
.field-hint,
.field-error,
.consent,
.divider {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

label {
  display: block;
  margin-bottom: 6px;
}

/* Safari on iOS zooms in on an input whose text is smaller than 16 px. */
input {
  width: 100%;
  min-height: 52px;
  padding-inline: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  font-size: 1rem;
}

input:focus-visible {
  outline-offset: -1px;
}

input[readonly] {
  color: var(--text-muted);
  text-overflow: ellipsis;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-hint,
.field-error:not(:empty) {
  margin-top: 6px;
}

.field-error {
  color: var(--danger);
}

.field-error:not(:empty) + .field-hint {
  display: none;
}

.field-link {
  justify-self: end;
  margin-block: -12px -8px;
  font-size: 0.875rem;
}

.password {
  position: relative;
}

.password input {
  padding-right: 52px;
}

.password-toggle {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: 52px;
  border-radius: 14px;
  color: var(--text-muted);
}

.password-toggle[aria-pressed='true'] > :first-child,
.password-toggle[aria-pressed='false'] > :last-child {
  display: none;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid var(--danger);
  border-radius: 14px;
  background: var(--surface);
}

.notice .icon {
  color: var(--danger);
}

.consent {
  text-align: center;
  text-wrap: balance;
}

.consent a {
  color: inherit;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
}

.divider::before,
.divider::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--border);
}

form[aria-busy='true'] .button {
  opacity: 0.6;
}

@media (min-width: 600px) {
  input {
    background: var(--background);
  }
}
