import {
  resetConfirmRequestSchema,
  resetRequestSchema,
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@sunbula/core';
import { z } from 'zod';
import { signIn, signOut, signUp } from '../controllers/auth.controller';
import { confirmPasswordReset, requestPasswordReset } from '../controllers/password-reset.controller';
import { defineRoute } from './route';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create a family account',
    access: 'public',
    body: signUpRequestSchema,
    response: sessionSchema,
    successStatus: 201,
    errors: ['emailTaken'],
    handle: signUp,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signin',
    summary: 'Start a session',
    access: 'public',
    body: signInRequestSchema,
    response: sessionSchema,
    errors: ['invalidCredentials'],
    handle: signIn,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    summary: 'Mail a password reset code; the response is the same for any email',
    access: 'public',
    body: resetRequestSchema,
    response: z.null(),
    handle: requestPasswordReset,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Set a new password and revoke all sessions; a repeat succeeds without effect',
    access: 'public',
    body: resetConfirmRequestSchema,
    response: z.null(),
    errors: ['invalidResetCode'],
    handle: confirmPasswordReset,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'Revoke the bearer token',
    access: 'family',
    response: z.null(),
    handle: signOut,
  }),
];
