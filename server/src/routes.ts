import type { RoutePlugin } from './context.js';
import { healthRoutes } from './health/health.routes.js';

export const ROUTE_PLUGINS: RoutePlugin[] = [healthRoutes];
