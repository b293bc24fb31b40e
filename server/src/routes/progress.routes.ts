import {
  classPositionRequestSchema,
  classPositionsSchema,
  dashboardSchema,
  masterySchema,
  progressSnapshotSchema,
  recommendationSchema,
  recommendationUpdateRequestSchema,
} from '@sunbula/core';
import { z } from 'zod';
import { getDashboard } from '../controllers/dashboard.controller';
import {
  getMastery,
  getProgress,
  recomputeMastery,
  saveClassPosition,
} from '../controllers/progress.controller';
import { dismissRecommendation, getRecommendations } from '../controllers/recommendation.controller';
import { childSelectorSchema, defineRoute, idParamsSchema } from './route';

export const progressRoutes = [
  defineRoute({
    method: 'get',
    path: '/children/:id/progress',
    summary: 'Get the progress snapshot',
    access: 'family',
    params: idParamsSchema,
    response: progressSnapshotSchema,
    errors: ['notFound'],
    handle: getProgress,
  }),
  defineRoute({
    method: 'put',
    path: '/children/:id/class-position',
    summary: "Set or clear the class position in a subject, and get the child's positions",
    access: 'family',
    params: idParamsSchema,
    body: classPositionRequestSchema,
    response: classPositionsSchema,
    errors: ['notFound'],
    handle: saveClassPosition,
  }),
  defineRoute({
    method: 'get',
    path: '/children/:id/dashboard',
    summary: "Get strengths, needs, test results and this week's activity",
    access: 'family',
    params: idParamsSchema,
    response: dashboardSchema,
    errors: ['notFound'],
    handle: getDashboard,
  }),
  defineRoute({
    method: 'get',
    path: '/mastery',
    summary: 'List the mastery of every answered skill',
    access: 'family',
    query: childSelectorSchema,
    response: z.array(masterySchema),
    errors: ['notFound'],
    handle: getMastery,
  }),
  defineRoute({
    method: 'put',
    path: '/mastery',
    summary: 'Recompute mastery from the stored answers',
    access: 'family',
    body: childSelectorSchema,
    response: z.array(masterySchema),
    errors: ['notFound'],
    handle: recomputeMastery,
  }),
  defineRoute({
    method: 'get',
    path: '/recommendations',
    summary: 'List the open recommendations that are not dismissed',
    access: 'family',
    query: childSelectorSchema,
    response: z.array(recommendationSchema),
    errors: ['notFound'],
    handle: getRecommendations,
  }),
  defineRoute({
    method: 'patch',
    path: '/recommendations/:id',
    summary: 'Hide a recommendation from the parent, or show it again',
    access: 'family',
    params: idParamsSchema,
    body: recommendationUpdateRequestSchema,
    response: recommendationSchema,
    errors: ['notFound'],
    handle: dismissRecommendation,
  }),
];
