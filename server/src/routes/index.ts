import { z } from 'zod';
import { checkHealth } from '../controllers/health.controller';
import { MEDIA_STATUSES } from '../media/media-monitor';
import { activityRoutes } from './activity.routes';
import { attemptRoutes } from './attempt.routes';
import { authRoutes } from './auth.routes';
import { childRoutes } from './child.routes';
import { curriculumRoutes } from './curriculum.routes';
import { familyRoutes } from './family.routes';
import { progressRoutes } from './progress.routes';
import { defineRoute, type Route } from './route';

const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Succeed while the database answers, and report the media directory',
  access: 'public',
  response: z.object({ status: z.enum(['ok', 'degraded']), media: z.enum(MEDIA_STATUSES) }),
  handle: checkHealth,
});

/** The router matches in order, so the most frequent requests come first. */
export const ROUTES: readonly Route[] = [
  ...attemptRoutes,
  ...progressRoutes,
  ...curriculumRoutes,
  ...activityRoutes,
  ...childRoutes,
  ...familyRoutes,
  ...authRoutes,
  healthRoute,
];
