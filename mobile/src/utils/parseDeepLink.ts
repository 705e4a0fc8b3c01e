export type DeepLink =
  | { type: 'build'; buildId: string; arScalePercent?: number }
  | { type: 'sharedBuild'; token: string; arScalePercent?: number }
  | { type: 'profile'; handle: string }
  | { type: 'collection'; collectionId: string };

// Any host matches, because the operating system delivers only the hosts in app.config.js.
const LINK_PATTERN =
  /^(?:brickorbit:\/\/\/?|https?:\/\/[^/]+\/)([a-z])\/([\w.~-]+)\/?(?:\?([^#]*))?(?:#.*)?$/;

function parseScalePercent(query: string | undefined): number | undefined {
  const scalePercent = Number(new URLSearchParams(query).get('ar'));
  return Number.isFinite(scalePercent) && scalePercent > 0 ? scalePercent : undefined;
}

/** Returns null for a URL that opens no screen, such as the sign-in redirect. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, prefix, identifier, query] = LINK_PATTERN.exec(url) ?? [];
  if (!identifier) {
    return null;
  }
  switch (prefix) {
    case 'b':
      return { type: 'build', buildId: identifier, arScalePercent: parseScalePercent(query) };
    case 's':
      return { type: 'sharedBuild', token: identifier, arScalePercent: parseScalePercent(query) };
    case 'u':
      return { type: 'profile', handle: identifier.toLowerCase() };
    case 'c':
      return { type: 'collection', collectionId: identifier };
    default:
      return null;
  }
}
