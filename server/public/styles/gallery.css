.gallery {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
  padding: 0 var(--margin) 24px;
}

.gallery > h2 {
  margin-block: 32px 12px;
  font-size: 1.125rem;
}

.gallery-header {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: end;
  gap: 16px 48px;
  margin-block: 12px 24px;
}

.gallery-header .builder {
  width: fit-content;
  margin-top: 12px;
}

.caption,
.statistics dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.user-text {
  max-width: 60ch;
  white-space: pre-line;
}

.actions {
  display: grid;
  gap: 12px;
  text-align: center;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}

.tag {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  max-width: 100%;
  padding: 4px 11px;
  border-radius: 99px;
  background: var(--surface-raised);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 500;
}

.tag .icon {
  width: 15px;
  height: 15px;
  color: var(--icon-color, var(--accent));
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  overflow: hidden;
  border-radius: 50%;
  background: var(--profile-color);
  color: #0b0f17;
  font-size: 18px;
  font-weight: 600;
}

.avatar img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.builder {
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 100%;
  text-decoration: none;
}

.builder-names {
  min-width: 0;
}

.builder-names > *,
.tile > :is(strong, .caption) {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
}

.statistics div {
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
}

.statistics dd {
  font-size: 1.0625rem;
  font-weight: 600;
}

.grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px 12px;
  padding: 0;
  list-style: none;
}

.tile {
  display: block;
  border-radius: 20px 20px 4px 4px;
  text-decoration: none;
}

.tile:active {
  scale: 0.97;
}

.tile-image {
  display: block;
  aspect-ratio: 1;
  margin-bottom: 8px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: radial-gradient(38% 12% at 50% 82%, var(--floor-shadow), transparent) var(--surface);
}

.tile-image img {
  position: absolute;
  inset: 6%;
  width: 88%;
  height: 88%;
  object-fit: contain;
}

.tile-image .tag {
  position: absolute;
  top: 8px;
  left: 8px;
}

.next-page {
  max-width: 320px;
  margin: 24px auto 0;
}

.empty-state {
  display: grid;
  gap: 4px;
  padding-block: 32px;
  text-align: center;
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  .tile-image img {
    transition: scale 200ms;
  }

  .tile:hover img {
    scale: 1.05;
  }
}

@media (min-width: 700px) {
  .gallery-header {
    grid-template-columns: minmax(0, 1fr) 320px;
  }

  .grid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 24px 16px;
  }
}
