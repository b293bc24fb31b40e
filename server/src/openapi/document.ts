import { STATUS_CODES } from 'node:http';
import * as core from '@sunbula/core';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import manifest from '../../package.json' with { type: 'json' };
import { STATUS_BY_ERROR_CODE } from '../http/api-error';
import { ROUTES } from '../routes';
import type { Route } from '../routes/route';

const errorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
    message: z.string(),
    reason: z.enum(core.SESSION_END_REASONS).optional(),
  }),
});

const COMPONENT_SCHEMAS = {
  Attempt: core.attemptSchema,
  Challenge: core.challengeSchema,
  Child: core.childSchema,
  Error: errorSchema,
  Family: core.familySchema,
  GameResult: core.gameResultSchema,
  HomeTaskEntry: core.homeTaskEntrySchema,
  Lesson: core.lessonSchema,
  Mastery: core.masterySchema,
  Picture: core.pictureSchema,
  Recommendation: core.recommendationSchema,
  Step: core.stepSchema,
  Subject: core.subjectSchema,
};

function describeJson(schema: z.ZodType) {
  return { content: { 'application/json': { schema } } };
}

function listErrorCodes({ access, params, query, body, errors = [] }: Route): core.ApiErrorCode[] {
  const codes = [...errors];
  if (params || query || body) codes.push('invalidRequest');
  if (body) codes.push('payloadTooLarge');
  if (access !== 'public') codes.push('unauthenticated');
  return [...codes, 'rateLimited', 'unavailable'];
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { successStatus = 200, documentedBody = route.body } = route;
  const errorCodes = listErrorCodes(route);
  const errorResponses = errorCodes.map((code) => {
    const status = STATUS_BY_ERROR_CODE[code];
    const description = errorCodes.filter((other) => STATUS_BY_ERROR_CODE[other] === status).join(', ');
    return [status, { description, ...describeJson(errorSchema) }];
  });
  return {
    operationId: route.handle.name,
    summary: route.summary,
    ...(route.access === 'public' && { security: [] }),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: documentedBody && { required: true, ...describeJson(documentedBody) },
    responses: {
      [successStatus]: {
        description: STATUS_CODES[successStatus],
        ...describeJson(z.object({ data: route.response })),
      },
      ...Object.fromEntries(errorResponses),
    },
  };
}

export function createOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of ROUTES)
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = describeOperation(route);

  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Sunbula API', version: manifest.version },
      security: [{ bearerToken: [] }],
      paths,
      components: {
        schemas: COMPONENT_SCHEMAS,
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    {
      override({ jsonSchema }) {
        // zod repeats a standard format as a long regular expression.
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    },
  );
}
