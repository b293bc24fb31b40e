import { uuidSchema, type ApiErrorCode } from '@sunbula/core';
import { z } from 'zod';
import type { FamilyContext, PublicContext, TokenContext } from '../context';

export interface ContextByAccess {
  public: PublicContext;
  token: TokenContext;
  family: FamilyContext;
}
export type Access = keyof ContextByAccess;

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Data> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodType<Params, Record<string, unknown>>;
  query?: z.ZodType<Query, Record<string, unknown>>;
  body?: z.ZodType<Body>;
  /** The body in the OpenAPI document, where the controller validates more than `body` does. */
  documentedBody?: z.ZodType;
  /** The schema of `data` in a successful response. */
  response: z.ZodType<Data>;
  /** Defaults to 200. */
  successStatus?: number;
  /** The error codes beside those of authentication and validation. */
  errors?: ApiErrorCode[];
  /** The response holds no personal data, so a client may store it and revalidate by ETag. */
  isCacheable?: boolean;
  handle(
    context: NoInfer<ContextByAccess[RouteAccess]>,
    input: NoInfer<Params & Query & Body>,
  ): NoInfer<Data | Promise<Data>>;
}

/** One definition drives the router, the OpenAPI document and the tests that cover every route. */
export type Route = RouteDefinition<Access, object, object, object, unknown>;

export function defineRoute<
  RouteAccess extends Access,
  Data,
  Params extends object = object,
  Query extends object = object,
  Body extends object = object,
>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Data> & {
    // A property, unlike a method, is checked contravariantly.
    handle: (
      context: NoInfer<ContextByAccess[RouteAccess]>,
      input: NoInfer<Params & Query & Body>,
    ) => unknown;
  },
): Route {
  return definition;
}

export const idParamsSchema = z.object({ id: uuidSchema });
export const childSelectorSchema = z.object({ childId: uuidSchema });
