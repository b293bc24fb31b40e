import {
  answerBatchRequestSchema,
  answerBatchResultSchema,
  answerSubmissionSchema,
  attemptDetailSchema,
  attemptRequestSchema,
  attemptSchema,
  MAX_ANSWER_BATCH_SIZE,
  uuidSchema,
} from '@sunbula/core';
import { z } from 'zod';
import { storeAnswers } from '../controllers/answer.controller';
import { saveAttempt } from '../controllers/attempt.controller';
import { getAttemptDetail, getAttempts } from '../controllers/history.controller';
import { childSelectorSchema, defineRoute, idParamsSchema } from './route';

export const attemptRoutes = [
  defineRoute({
    method: 'post',
    path: '/answers',
    summary: 'Grade and store answers; a repeated id is ignored',
    access: 'token',
    body: z.compile(answerBatchRequestSchema),
    documentedBody: answerBatchRequestSchema.extend({
      answers: z.array(answerSubmissionSchema).min(1).max(MAX_ANSWER_BATCH_SIZE),
    }),
    response: answerBatchResultSchema,
    errors: ['notFound'],
    handle: storeAnswers,
  }),
  defineRoute({
    method: 'put',
    path: '/attempts/:id',
    summary: 'Create or update an attempt; a completed attempt never changes',
    access: 'token',
    params: idParamsSchema,
    body: z.compile(attemptRequestSchema),
    response: attemptSchema,
    errors: ['notFound', 'conflict'],
    handle: saveAttempt,
  }),
  defineRoute({
    method: 'get',
    path: '/attempts',
    summary: 'List a page of attempts, latest activity first',
    access: 'family',
    query: childSelectorSchema.extend({ beforeAttemptId: uuidSchema.optional() }),
    response: z.array(attemptSchema),
    errors: ['notFound'],
    handle: getAttempts,
  }),
  defineRoute({
    method: 'get',
    path: '/attempts/:id',
    summary: 'Get an attempt with its missed questions, as they were shown',
    access: 'family',
    params: idParamsSchema,
    response: attemptDetailSchema,
    errors: ['notFound'],
    handle: getAttemptDetail,
  }),
];
