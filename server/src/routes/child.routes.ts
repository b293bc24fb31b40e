import { childRequestSchema, childSchema, newChildRequestSchema } from '@sunbula/core';
import { z } from 'zod';
import { addChild, editChild, getChildren, removeChild } from '../controllers/child.controller';
import { defineRoute, idParamsSchema } from './route';

const NICKNAME_ERRORS = [
  'nicknameTaken',
  'nicknameBlocked',
  'nicknameContainsFirstName',
  'nicknameContainsPhoneNumber',
] as const;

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
    summary: 'Add a child; a repeated id returns the stored child',
    access: 'family',
    body: newChildRequestSchema,
    response: childSchema,
    successStatus: 201,
    errors: ['notFound', ...NICKNAME_ERRORS, 'childLimitReached'],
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
    errors: ['notFound', ...NICKNAME_ERRORS],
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
