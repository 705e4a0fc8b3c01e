.banner {
  --line: rgb(255 255 255 / 18%);

  height: clamp(120px, 18vw, 200px);
  margin-inline: calc(-1 * var(--margin));
  overflow: hidden;
  background: linear-gradient(
    135deg,
    var(--profile-color),
    color-mix(in srgb, var(--profile-color) 30%, var(--background))
  );
}

.banner::after {
  content: '';
  display: block;
  height: 100%;
}

.banner[data-pattern='dots']::after {
  background: radial-gradient(circle, transparent 4px, var(--line) 4.5px 5px, transparent 5.5px) 0
    0 / 22px 22px;
}

.banner[data-pattern='grid']::after {
  background:
    linear-gradient(var(--line) 1px, transparent 0),
    linear-gradient(90deg, var(--line) 1px, transparent 0);
  background-size: 22px 22px;
}

.banner[data-pattern='wall']::after {
  background: url('../images/wall.svg');
}

.profile {
  align-items: start;
  margin-top: 16px;
}

.profile .avatar {
  margin-top: -64px;
  outline: 4px solid var(--background);
  background: color-mix(in srgb, var(--profile-color) 50%, #ffffff);
  font-size: 36px;
}

.profile .user-text {
  margin-block: 8px 12px;
}

@media (min-width: 900px) {
  .banner {
    margin-inline: 0;
    border-radius: 28px;
  }

  .profile .avatar {
    margin-left: 24px;
  }
}
