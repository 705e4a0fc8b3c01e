import { accountsRoutes } from './accounts/accounts.routes.js';
import { authRoutes } from './auth/auth.routes.js';
import { billingRoutes } from './billing/billing.routes.js';
import { blocksRoutes } from './blocks/blocks.routes.js';
import { buildsRoutes } from './builds/builds.routes.js';
import { modelsRoutes } from './builds/models.routes.js';
import { collectionsRoutes } from './collections/collections.routes.js';
import type { RoutePlugin } from './context.js';
import { feedRoutes } from './feed/feed.routes.js';
import { followsRoutes } from './follows/follows.routes.js';
import { healthRoutes } from './health/health.routes.js';
import { jobsRoutes } from './jobs/jobs.routes.js';
import { mediaRoutes } from './media/media.routes.js';
import { moderationRoutes } from './moderation/moderation.routes.js';
import { photosRoutes } from './photos/photos.routes.js';
import { searchRoutes } from './search/search.routes.js';
import { sharingRoutes } from './sharing/sharing.routes.js';
import { themesRoutes } from './themes/themes.routes.js';
import { ownProfileRoutes } from './users/ownProfile.routes.js';
import { usersRoutes } from './users/users.routes.js';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  accountsRoutes,
  authRoutes,
  billingRoutes,
  blocksRoutes,
  buildsRoutes,
  collectionsRoutes,
  feedRoutes,
  followsRoutes,
  healthRoutes,
  jobsRoutes,
  mediaRoutes,
  modelsRoutes,
  moderationRoutes,
  photosRoutes,
  searchRoutes,
  sharingRoutes,
  themesRoutes,
  ownProfileRoutes,
  usersRoutes,
];
