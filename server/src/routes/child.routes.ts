import { childRequestSchema, childSchema } from '@sunbula/core';
import { z } from 'zod';
import { addChild, editChild, getChildren, removeChild } from '../controllers/child.controller';
import { defineRoute, idParamsSchema } from './route';

export const childRoutes = [
  defineRoute({
    method: 'get',
    path: '/children',
    summary: 'List the children, oldest profile first',
    access: 'family',
    response: z.array(childSchema),
    handle: getChildren,
  }),
  defineRoute({
    method: 'post',
    path: '/children',
    summary: 'Add a child',
    access: 'family',
    body: childRequestSchema,
    response: childSchema,
    successStatus: 201,
    errors: ['nicknameTaken', 'nicknameBlocked', 'nicknameContainsFirstName', 'childLimitReached'],
    handle: addChild,
  }),
  defineRoute({
    method: 'patch',
    path: '/children/:id',
    summary: 'Edit a child; a change of grade keeps the history',
    access: 'family',
    params: idParamsSchema,
    body: childRequestSchema.partial(),
    response: childSchema,
    errors: ['notFound', 'nicknameTaken', 'nicknameBlocked', 'nicknameContainsFirstName'],
    handle: editChild,
  }),
  defineRoute({
    method: 'delete',
    path: '/children/:id',
    summary: "Delete a child and all the child's data",
    access: 'family',
    params: idParamsSchema,
    response: z.null(),
    errors: ['notFound'],
    handle: removeChild,
  }),
];
