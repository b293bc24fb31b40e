import { correctTimestamp, type GameResult } from '@sunbula/core';
import type { FamilyContext } from '../context';
import { requireFound } from '../http/api-error';
import { insertGameResult, listGameResults } from '../models/game-result.model';
import { requireChild } from './child.controller';

export async function saveGameResult(context: FamilyContext, request: GameResult & { sentAt?: string }) {
  await requireChild(context, request.childId);
  const playedAt = correctTimestamp(request.playedAt, request.sentAt, context.now);
  return requireFound(await insertGameResult(context.pool, { ...request, playedAt }), 'Game result');
}

export async function getGameResults(context: FamilyContext, { childId }: { childId: string }) {
  await requireChild(context, childId);
  return listGameResults(context.pool, childId);
}
