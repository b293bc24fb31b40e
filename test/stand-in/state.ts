import type {
  ApiErrorCode,
  AttemptRequest,
  Challenge,
  Child,
  Family,
  GameResult,
  HomeTaskEntry,
  LessonDetail,
  Mastery,
  OpenRecommendation,
  Recommendation,
  Step,
  StepAnswer,
} from '@sunbula/core';
import { uuidSchema } from '@sunbula/core';

export interface StoredLesson {
  lesson: LessonDetail;
  steps: Step[];
}

export interface StoredAttempt extends Omit<AttemptRequest, 'sentAt'> {
  id: string;
}

interface StoredAnswer extends StepAnswer {
  points: number;
}

/** Everything that deleting the child removes. */
export interface ChildRecord {
  child: Child;
  /** Least recently updated first. */
  attempts: Map<string, StoredAttempt>;
  /** By id, in stored order. */
  answers: Map<string, StoredAnswer>;
  answersByAttemptId: Map<string, StepAnswer[]>;
  mastery: Map<string, Mastery>;
  /** The open recommendation of each skill. */
  recommendations: Map<string, Recommendation & OpenRecommendation>;
  passedLessonIds: Set<string>;
  gameResults: Map<string, GameResult>;
  homeTasks: Map<string, HomeTaskEntry>;
}

export interface Account {
  family: Family;
  password: string;
  resetCode?: string;
}

export function createState() {
  return {
    /** By email address. */
    accounts: new Map<string, Account>(),
    /** By token. */
    sessions: new Map<string, Account>(),
    children: new Map<string, ChildRecord>(),
    lessons: new Map<string, StoredLesson>(),
    challenges: new Map<string, Challenge>(),
    /** File contents by URL path. */
    media: new Map<string, Buffer>(),
  };
}
export type State = ReturnType<typeof createState>;

export interface RouteContext {
  state: State;
  account: Account;
  token: string;
  /** The `:id` segment of the path. */
  id: string;
  query: Record<string, string>;
  body: unknown;
}

/** Handlers by `METHOD /path`. A handler returns the response's `data`. */
export type RouteTable = Record<string, (context: RouteContext) => unknown>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
  ) {
    super(`The request failed with code ${code}`);
  }
}

export function requireValue<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new HttpError(404, 'notFound');
  return value;
}

export function listFamilyRecords({ state, account }: RouteContext): ChildRecord[] {
  return [...state.children.values()].filter(({ child }) => child.familyId === account.family.id);
}

export function requireChildRecord(context: RouteContext, childId: unknown): ChildRecord {
  const id = uuidSchema.parse(childId);
  return requireValue(listFamilyRecords(context).find(({ child }) => child.id === id));
}
