import { randomInt, randomUUID } from 'node:crypto';
import {
  childRequestSchema,
  containsFirstName,
  containsPhoneNumber,
  newChildRequestSchema,
  normalizePassword,
  normalizeSpelling,
  passwordConfirmationSchema,
  pinUpdateRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type Child,
  type SessionEndReason,
} from '@sunbula/core';
import {
  createChildRecord,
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

function endSession(state: State, token: string, reason: SessionEndReason): void {
  state.endedSessions.set(token, { account: state.sessions.get(token), reason });
  state.sessions.delete(token);
}

function endAccountSessions(state: State, account: Account, reason: SessionEndReason): void {
  for (const [token, owner] of state.sessions) if (owner === account) endSession(state, token, reason);
}

function hasPassword(account: Account | undefined, password: string): boolean {
  return account !== undefined && normalizePassword(account.password) === normalizePassword(password);
}

function verifyPassword(account: Account, body: unknown): void {
  if (!hasPassword(account, passwordConfirmationSchema.parse(body).password))
    throw new HttpError(403, 'incorrectPassword');
}

function validateNickname(state: State, { id, nickname, firstName }: Child): void {
  const normalizedNickname = normalizeSpelling(nickname);
  if (BLOCKED_WORDS.some((word) => normalizedNickname.includes(word)))
    throw new HttpError(422, 'nicknameBlocked');
  if (containsFirstName(nickname, firstName)) throw new HttpError(422, 'nicknameContainsFirstName');
  if (containsPhoneNumber(nickname)) throw new HttpError(422, 'nicknameContainsPhoneNumber');
  for (const { child } of state.children.values()) {
    if (child.id !== id && normalizeSpelling(child.nickname) === normalizedNickname)
      throw new HttpError(409, 'nicknameTaken');
  }
}

export const publicRoutes: RouteTable = {
  'GET /health': () => ({ status: 'ok', media: 'ok' }),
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
    if (!hasPassword(account, password)) throw new HttpError(401, 'invalidCredentials');
    return createSession(state, account);
  },
  'POST /auth/reset': ({ state, body }) => {
    const { email, id } = resetRequestSchema.parse(body);
    const account = state.accounts.get(email);
    if (!account || (id && id === account.resetRequestId)) return;
    Object.assign(account, { resetCode: String(randomInt(100_000, 1_000_000)), resetRequestId: id });
  },
  'POST /auth/reset/confirm': ({ state, body }) => {
    const { email, code, password } = resetConfirmRequestSchema.parse(body);
    const account = state.accounts.get(email);
    if (account?.usedResetCode === code && hasPassword(account, password)) return;
    if (account?.resetCode !== code) throw new HttpError(400, 'invalidResetCode');
    Object.assign(account, { password, resetCode: undefined, usedResetCode: code });
    endAccountSessions(state, account, 'passwordReset');
  },
};

export const accountRoutes: RouteTable = {
  'POST /auth/signout': ({ state, token }) => endSession(state, token, 'signedOut'),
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
    endAccountSessions(state, account, 'accountDeleted');
    for (const session of state.endedSessions.values())
      if (session.account === account) session.reason = 'accountDeleted';
  },
  'GET /children': (context) => listFamilyRecords(context).map(({ child }) => child),
  'POST /children': (context) => {
    const { state, account, body } = context;
    const { id = randomUUID(), ...profile } = newChildRequestSchema.parse(body);
    if (state.children.has(id)) return requireChildRecord(context, id).child;
    const child = {
      ...profile,
      id,
      nicknameAlias: null,
      familyId: account.family.id,
      points: 0,
      createdAt: new Date().toISOString(),
    };
    validateNickname(state, child);
    state.children.set(child.id, createChildRecord(child));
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
