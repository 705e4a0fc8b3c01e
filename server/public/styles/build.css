.build,
.build-details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.stage {
  height: clamp(260px, 50vh, 620px);
  margin-inline: calc(-1 * var(--margin));
  overflow: hidden;
  background: var(--surface);
}

model-viewer,
.poster {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.poster {
  padding: 24px;
}

.stage progress {
  position: absolute;
  bottom: 24px;
  left: 30%;
  width: 40%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

.stage progress::-webkit-progress-bar {
  background: none;
}

.stage progress::-webkit-progress-value {
  background: linear-gradient(90deg, #8b7bff, #3de0f5);
}

.stage-hint {
  position: absolute;
  top: 16px;
  left: 16px;
  pointer-events: none;
}

.stage-controls {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 8px;
}

.stage-controls button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--surface-raised);
}

.stage-error {
  position: absolute;
  inset: auto 12px 12px;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 4px 16px;
  border-radius: 14px;
  background: var(--surface-raised);
}

.stage-error a {
  flex: none;
}

.qr-card {
  display: none;
  grid-template-columns: 112px 1fr;
  align-items: center;
  gap: 16px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.qr-card :is(svg, .caption) {
  display: block;
}

.qr-card svg {
  border-radius: 10px;
  shape-rendering: crispedges;
}

@media (min-width: 900px) {
  .build {
    grid-template-columns: minmax(0, 1fr) 360px;
    gap: 32px;
  }

  .build-details {
    gap: 20px;
  }

  .stage {
    position: sticky;
    top: 16px;
    height: clamp(420px, 100vh - 160px, 720px);
    margin-inline: 0;
    border: 1px solid var(--border);
    border-radius: 28px;
  }
}

@media (min-width: 900px) and (hover: hover) {
  .qr-card {
    display: grid;
  }
}
