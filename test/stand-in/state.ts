import type {
  ApiErrorCode,
  Challenge,
  Child,
  Family,
  GameResult,
  HomeTaskEntry,
  LessonDetail,
  ProgressSnapshot,
  Recommendation,
  SessionEndReason,
  Step,
  StepAnswer,
  StepReportRequest,
  StoredAttempt as CoreAttempt,
} from '@sunbula/core';
import { EMPTY_PROGRESS, uuidSchema } from '@sunbula/core';

export interface StoredLesson {
  lesson: LessonDetail;
  steps: Step[];
  /** The bank. */
  questions: Step[];
  /** Steps that are no longer served, but whose answers are still accepted. */
  archivedSteps?: Step[];
}

export interface StoredAttempt extends CoreAttempt {
  /** In stored order. */
  answers: StepAnswer[];
  isSuperseded: boolean;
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
  /** Without the points and the attempts. */
  progress: ProgressSnapshot;
  /** By subject id. */
  positionChangeTimes: Map<string, string>;
  /** As last listed. */
  recommendations: Recommendation[];
  reports: Map<string, StepReportRequest>;
  gameResults: Map<string, GameResult>;
  homeTasks: Map<string, HomeTaskEntry>;
}

export function createChildRecord(child: Child): ChildRecord {
  return {
    child,
    attempts: new Map(),
    answers: new Map(),
    progress: EMPTY_PROGRESS,
    positionChangeTimes: new Map(),
    recommendations: [],
    reports: new Map(),
    gameResults: new Map(),
    homeTasks: new Map(),
  };
}

export interface Account {
  family: Family;
  password: string;
  resetCode?: string;
  resetRequestId?: string;
  usedResetCode?: string;
}

export function createState() {
  return {
    /** By email address. */
    accounts: new Map<string, Account>(),
    /** By token. */
    sessions: new Map<string, Account>(),
    /** By token. */
    endedSessions: new Map<string, { account: Account; reason: SessionEndReason }>(),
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
    readonly reason?: SessionEndReason,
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
