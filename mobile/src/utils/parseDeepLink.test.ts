import { parseDeepLink } from './parseDeepLink';

describe('parseDeepLink', () => {
  it.each([
    ['brickorbit://b/build-1', { type: 'build', buildId: 'build-1' }],
    ['brickorbit:///b/build-1', { type: 'build', buildId: 'build-1' }],
    ['https://app.test/b/build-1/?utm_source=chat#top', { type: 'build', buildId: 'build-1' }],
    [
      'https://app.test/b/build-1?ar=150',
      { type: 'build', buildId: 'build-1', arScalePercent: 150 },
    ],
    ['brickorbit://s/Ab_c-9?ar=50', { type: 'sharedBuild', token: 'Ab_c-9', arScalePercent: 50 }],
    ['https://app.test/u/Mira_Builds', { type: 'profile', handle: 'mira_builds' }],
    ['https://app.test/c/collection-1', { type: 'collection', collectionId: 'collection-1' }],
  ])('parses %s', (url, expected) => {
    expect(parseDeepLink(url)).toEqual(expected);
  });

  it.each(['abc', '-5', '0', 'Infinity', ''])('ignores the AR scale "%s"', (scale) => {
    expect(parseDeepLink(`brickorbit://b/1?ar=${scale}`)).toEqual({ type: 'build', buildId: '1' });
  });

  it.each([
    'brickorbit://auth?code=abc',
    'https://app.test/',
    'https://app.test/b/',
    'https://app.test/x/1',
    'https://app.test/b/1/photos',
  ])('returns null for %s', (url) => {
    expect(parseDeepLink(url)).toBeNull();
  });
});
