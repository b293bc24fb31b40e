import { randomInt, randomUUID } from 'node:crypto';
import {
  childRequestSchema,
  containsFirstName,
  normalizeText,
  passwordConfirmationSchema,
  pinUpdateRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type Child,
} from '@sunbula/core';
import {
  HttpError,
  listFamilyRecords,
  requireChildRecord,
  type Account,
  type RouteTable,
  type State,
} from './state';

const BLOCKED_WORDS = ['stupid', 'غبي'];

function createSession(state: State, account: Account) {
  const token = randomUUID();
  state.sessions.set(token, account);
  return { token, family: account.family };
}

function revokeSessions(state: State, account: Account): void {
  for (const [token, owner] of state.sessions) if (owner === account) state.sessions.delete(token);
}

function verifyPassword(account: Account, body: unknown): void {
  if (passwordConfirmationSchema.parse(body).password !== account.password)
    throw new HttpError(403, 'incorrectPassword');
}

function validateNickname(state: State, { id, nickname, firstName }: Child): void {
  const normalizedNickname = normalizeText(nickname);
  if (BLOCKED_WORDS.some((word) => normalizedNickname.includes(word)))
    throw new HttpError(422, 'nicknameBlocked');
  if (containsFirstName(nickname, firstName)) throw new HttpError(422, 'nicknameContainsFirstName');
  for (const { child } of state.children.values()) {
    if (child.id !== id && normalizeText(child.nickname) === normalizedNickname)
      throw new HttpError(409, 'nicknameTaken');
  }
}

export const publicRoutes: RouteTable = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/signup': ({ state, body }) => {
    const { email, password, displayName, language = 'ar' } = signUpRequestSchema.parse(body);
    if (state.accounts.has(email)) throw new HttpError(409, 'emailTaken');
    const family = {
      id: randomUUID(),
      parentUserId: randomUUID(),
      email,
      displayName,
      pinHash: null,
      language,
      createdAt: new Date().toISOString(),
    };
    const account = { family, password };
    state.accounts.set(email, account);
    return createSession(state, account);
  },
  'POST /auth/signin': ({ state, body }) => {
    const { email, password } = signInRequestSchema.parse(body);
    const account = state.accounts.get(email);
    if (account?.password !== password) throw new HttpError(401, 'invalidCredentials');
    return createSession(state, account);
  },
  'POST /auth/reset': ({ state, body }) => {
    const account = state.accounts.get(resetRequestSchema.parse(body).email);
    if (account) account.resetCode = String(randomInt(100_000, 1_000_000));
  },
  'POST /auth/reset/confirm': ({ state, body }) => {
    const { email, code, password } = resetConfirmRequestSchema.parse(body);
    const account = state.accounts.get(email);
    if (account?.resetCode !== code) throw new HttpError(400, 'invalidResetCode');
    Object.assign(account, { password, resetCode: undefined });
    revokeSessions(state, account);
  },
};

export const accountRoutes: RouteTable = {
  'POST /auth/signout': ({ state, token }) => void state.sessions.delete(token),
  'GET /family': ({ account }) => account.family,
  'PUT /family/pin': ({ account, body }) => {
    const { pinHash } = pinUpdateRequestSchema.parse(body);
    verifyPassword(account, body);
    return Object.assign(account.family, { pinHash });
  },
  'DELETE /family': (context) => {
    const { state, account, body } = context;
    verifyPassword(account, body);
    for (const { child } of listFamilyRecords(context)) state.children.delete(child.id);
    state.accounts.delete(account.family.email);
    revokeSessions(state, account);
  },
  'GET /children': (context) => listFamilyRecords(context).map(({ child }) => child),
  'POST /children': ({ state, account, body }) => {
    const child = {
      ...childRequestSchema.parse(body),
      id: randomUUID(),
      familyId: account.family.id,
      points: 0,
      createdAt: new Date().toISOString(),
    };
    validateNickname(state, child);
    state.children.set(child.id, {
      child,
      attempts: new Map(),
      answers: new Map(),
      answersByAttemptId: new Map(),
      mastery: new Map(),
      recommendations: new Map(),
      passedLessonIds: new Set(),
      gameResults: new Map(),
      homeTasks: new Map(),
    });
    return child;
  },
  'PATCH /children/:id': (context) => {
    const record = requireChildRecord(context, context.id);
    const child = { ...record.child, ...childRequestSchema.partial().parse(context.body) };
    validateNickname(context.state, child);
    record.child = child;
    return child;
  },
  'DELETE /children/:id': (context) =>
    void context.state.children.delete(requireChildRecord(context, context.id).child.id),
};
