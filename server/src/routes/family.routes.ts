import {
  familySchema,
  familyUpdateRequestSchema,
  passwordConfirmationSchema,
  pinUpdateRequestSchema,
} from '@sunbula/core';
import { z } from 'zod';
import { getFamily, removeFamily, setLanguage, setPin } from '../controllers/family.controller';
import { defineRoute } from './route';

export const familyRoutes = [
  defineRoute({
    method: 'get',
    path: '/family',
    summary: 'Get the family',
    access: 'family',
    response: familySchema,
    handle: getFamily,
  }),
  defineRoute({
    method: 'patch',
    path: '/family',
    summary: 'Set the language of mail and recommendations',
    access: 'family',
    body: familyUpdateRequestSchema,
    response: familySchema,
    handle: setLanguage,
  }),
  defineRoute({
    method: 'put',
    path: '/family/pin',
    summary: 'Set the hash of the parent PIN',
    access: 'family',
    body: pinUpdateRequestSchema,
    response: familySchema,
    errors: ['incorrectPassword'],
    handle: setPin,
  }),
  defineRoute({
    method: 'delete',
    path: '/family',
    summary: 'Delete the account and all its data',
    access: 'family',
    body: passwordConfirmationSchema,
    response: z.null(),
    errors: ['incorrectPassword'],
    handle: removeFamily,
  }),
];
