import { createMediaUrl } from '../../src/media/mediaUrls.js';

// A probe sends one request for a scenario and tells whether the response reveals its build.

function createProbe(method, route, revealsBuild, payload = undefined) {
  return async (scenario) => {
    const { server, user, linkToken = 'unknown', build, collection } = scenario;
    const url = route
      .replace(':build', build.id)
      .replace(':collection', collection.id)
      .replace(':token', linkToken);
    const response = await server.sendRequest(user, method, url, payload?.(scenario));
    if (response.statusCode >= 500) throw new Error(`${route} returned ${response.statusCode}`);
    return response.statusCode < 300 && revealsBuild(response, scenario);
  };
}

const probeStatus = (route, method = 'GET', payload = undefined) =>
  createProbe(method, route, () => true, payload);
const probeBuildId = (route) =>
  createProbe('GET', route, ({ body }, { build }) => body.includes(build.id));
const probeJson = (route, revealsBuild) =>
  createProbe('GET', route, (response) => revealsBuild(response.json()));

/** Uses a URL that was issued to this viewer, as if it had been copied while it worked. */
function probeMedia(getKey) {
  return (scenario) => {
    const { server, user, linkToken } = scenario;
    const url = createMediaUrl(
      server.context,
      { userId: user?.id ?? null, linkToken },
      getKey(scenario)
    );
    return probeStatus(url)(scenario);
  };
}

export const PROBE_GROUPS = {
  lists: {
    feed: probeBuildId('/feed'),
    themeFeed: probeBuildId('/feed?theme=city'),
    search: probeBuildId('/search?q=crane'),
    searchChip: probeBuildId('/search?theme=city'),
    builderRowCount: probeJson(
      '/search?q=mira&type=builders',
      ({ builders }) => builders[0]?.buildCount > 0
    ),
    themeCovers: probeBuildId('/themes'),
    themeCounts: probeJson('/themes', ({ items }) => items.some((theme) => theme.buildCount !== 0)),
    themeBuilderCount: probeJson('/themes/city', ({ builderCount }) => builderCount !== 0),
    topBuilders: probeJson('/themes/city', ({ topBuilders }) => topBuilders.length > 0),
  },
  following: {
    followingFeed: probeBuildId('/feed?following=true'),
  },
  profile: {
    profileBuilds: probeBuildId('/users/mira/builds'),
    profilePins: probeBuildId('/users/mira'),
    profileCount: probeJson('/users/mira', ({ buildCount }) => buildCount > 0),
    profileThemes: probeJson('/users/mira', ({ themes }) => themes.length > 0),
    profileCollectionCovers: probeBuildId('/users/mira/collections'),
    profileCollectionCount: probeJson(
      '/users/mira/collections',
      ({ items }) => items[0].buildCount > 0
    ),
    collectionCovers: probeBuildId('/collections/:collection'),
    collectionCount: probeJson('/collections/:collection', ({ buildCount }) => buildCount > 0),
    collectionBuilds: probeBuildId('/collections/:collection/builds'),
  },
  library: {
    ownBuilds: probeBuildId('/builds'),
    ownCollectionCount: probeJson('/collections', ({ items }) => items[0]?.buildCount > 0),
  },
  detail: {
    build: probeStatus('/builds/:build?linkToken=:token'),
  },
  ar: {
    ar: probeStatus('/builds/:build/ar?linkToken=:token'),
  },
  export: {
    export: probeStatus('/builds/:build/export?linkToken=:token'),
  },
  share: {
    shareLink: probeStatus('/builds/:build/share-link?linkToken=:token', 'POST'),
  },
  link: {
    sharedBuild: probeStatus('/share-links/:token'),
  },
  model: {
    glbFile: probeMedia(({ build }) => build.modelKey),
    usdzFile: probeMedia(({ build }) => build.usdzKey),
    thumbnailFile: probeMedia(({ build }) => build.thumbnailKey),
    smallThumbnailFile: probeMedia(({ build }) => build.smallThumbnailKey),
  },
  photos: {
    photoUrls: probeJson('/builds/:build?linkToken=:token', ({ photos }) => photos.length > 0),
    coverPhotoUrl: probeJson(
      '/builds/:build?linkToken=:token',
      ({ coverPhotoUrl }) => coverPhotoUrl !== null
    ),
    photoFile: probeMedia(({ photo }) => photo.imageKey),
    smallPhotoFile: probeMedia(({ photo }) => photo.smallImageKey),
  },
  queue: {
    moderationQueue: async (scenario) =>
      (await probeBuildId('/moderation/reports?status=open')(scenario)) ||
      probeBuildId('/moderation/reports?status=hidden')(scenario),
  },
  // Last, because a report changes what a moderator sees.
  report: {
    report: probeStatus('/reports', 'POST', ({ build, linkToken }) => ({
      buildId: build.id,
      reason: 'spam',
      linkToken,
    })),
  },
};

/** Web pages take no access token, so every visitor is signed out there. */
export const WEB_PROBE_GROUPS = {
  pages: {
    buildPage: probeStatus('/b/:build'),
    buildPreviewImage: probeStatus('/b/:build/preview.jpg'),
    profilePage: probeBuildId('/u/mira'),
    collectionPage: probeBuildId('/c/:collection'),
  },
  linkPage: {
    linkPage: probeStatus('/s/:token'),
    linkPreviewImage: probeStatus('/s/:token/preview.jpg'),
  },
};
