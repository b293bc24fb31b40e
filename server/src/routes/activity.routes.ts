import {
  challengeSchema,
  gameResultRequestSchema,
  gameResultSchema,
  homeTaskEntrySchema,
  homeTaskRequestSchema,
  leaderboardSchema,
} from '@sunbula/core';
import { z } from 'zod';
import { getChallenges, getLeaderboard } from '../controllers/challenge.controller';
import { getGameResults, saveGameResult } from '../controllers/game-result.controller';
import { getHomeTasks, saveHomeTask } from '../controllers/home-task.controller';
import { childSelectorSchema, defineRoute, idParamsSchema } from './route';

export const activityRoutes = [
  defineRoute({
    method: 'post',
    path: '/game-results',
    summary: 'Store the result of a floor; a repeated id is ignored',
    access: 'family',
    body: gameResultRequestSchema,
    response: gameResultSchema,
    errors: ['notFound'],
    handle: saveGameResult,
  }),
  defineRoute({
    method: 'get',
    path: '/game-results',
    summary: 'List the recent game results and the best of each floor, oldest first',
    access: 'family',
    query: childSelectorSchema,
    response: z.array(gameResultSchema),
    errors: ['notFound'],
    handle: getGameResults,
  }),
  defineRoute({
    method: 'get',
    path: '/challenges',
    summary: "List the active, upcoming and recently closed challenges of the child's grade",
    access: 'family',
    query: childSelectorSchema,
    response: z.array(challengeSchema),
    errors: ['notFound'],
    handle: getChallenges,
  }),
  defineRoute({
    method: 'get',
    path: '/challenges/:id/leaderboard',
    summary: "Get the top entries and the child's own rank",
    access: 'family',
    params: idParamsSchema,
    query: childSelectorSchema,
    response: leaderboardSchema,
    errors: ['notFound'],
    handle: getLeaderboard,
  }),
  defineRoute({
    method: 'get',
    path: '/home-tasks',
    summary: 'List home tasks, newest first',
    access: 'family',
    query: childSelectorSchema,
    response: z.array(homeTaskEntrySchema),
    errors: ['notFound'],
    handle: getHomeTasks,
  }),
  defineRoute({
    method: 'put',
    path: '/home-tasks',
    summary: 'Add or advance a home task; its state never moves back, and a confirmed one never changes',
    access: 'family',
    body: homeTaskRequestSchema,
    response: homeTaskEntrySchema,
    errors: ['notFound'],
    handle: saveHomeTask,
  }),
];
