import { randomUUID } from 'node:crypto';
import {
  gameResultRequestSchema,
  homeTaskRequestSchema,
  LEADERBOARD_SIZE,
  mergeHomeTask,
  type Challenge,
} from '@sunbula/core';
import { correctTimestamp } from './progress';
import { requireChildRecord, requireValue, type ChildRecord, type RouteTable } from './state';

const DAY_MS = 86_400_000;

/** A step counts once, with the first points that it earned in the challenge's window. */
function sumChallengePoints({ answers }: ChildRecord, { startsAt, endsAt }: Challenge): number {
  return [...answers.values()]
    .filter(({ points, answeredAt }) => points > 0 && startsAt <= answeredAt && answeredAt < endsAt)
    .filter(
      (answer, _index, scoringAnswers) =>
        answer === scoringAnswers.find(({ stepId }) => stepId === answer.stepId),
    )
    .reduce((sum, { points }) => sum + points, 0);
}

export const activityRoutes: RouteTable = {
  'POST /game-results': (context) => {
    const { sentAt, ...result } = gameResultRequestSchema.parse(context.body);
    const { gameResults } = requireChildRecord(context, result.childId);
    if (!gameResults.has(result.id))
      gameResults.set(result.id, { ...result, playedAt: correctTimestamp(result.playedAt, sentAt) });
    return gameResults.get(result.id);
  },
  'GET /game-results': (context) => [
    ...requireChildRecord(context, context.query.childId).gameResults.values(),
  ],

  'PUT /home-tasks': (context) => {
    const { childId, stepId, state, note } = homeTaskRequestSchema.parse(context.body);
    const { homeTasks } = requireChildRecord(context, childId);
    const step = requireValue(
      [...context.state.lessons.values()]
        .flatMap(({ steps }) => steps)
        .filter((step) => step.kind === 'homeTask')
        .find(({ id }) => id === stepId),
    );
    const { lesson } = requireValue(context.state.lessons.get(step.lessonId));
    const entry = homeTasks.get(stepId) ?? {
      id: randomUUID(),
      childId,
      stepId,
      state: 'todo',
      note: null,
      instruction: step.payload.instruction,
      instructionAudio: step.narrationAudio,
      image: step.payload.image ?? null,
      lessonTitle: lesson.title,
      subjectId: lesson.subjectId,
    };
    homeTasks.set(stepId, mergeHomeTask(entry, { state, note }));
    return homeTasks.get(stepId);
  },
  'GET /home-tasks': (context) =>
    [...requireChildRecord(context, context.query.childId).homeTasks.values()].reverse(),

  'GET /challenges': (context) => {
    const { challenges } = context.state;
    const { grade } = requireChildRecord(context, context.query.childId).child;
    const listChallenges = () => [...challenges.values()].filter((challenge) => challenge.grade === grade);
    if (listChallenges().length === 0) {
      const id = randomUUID();
      const startsAt = new Date(Date.now() - DAY_MS).toISOString();
      const endsAt = new Date(Date.now() + 6 * DAY_MS).toISOString();
      challenges.set(id, { id, grade, subjectId: null, startsAt, endsAt, status: 'active' });
    }
    return listChallenges();
  },
  'GET /challenges/:id/leaderboard': (context) => {
    const ownRecord = requireChildRecord(context, context.query.childId);
    const challenge = requireValue(context.state.challenges.get(context.id));
    const entries = [...context.state.children.values()]
      .filter(({ child }) => child.grade === challenge.grade)
      .map((record) => ({
        nickname: record.child.nickname,
        avatarId: record.child.avatarId,
        points: sumChallengePoints(record, challenge),
      }))
      .filter(({ points }) => points > 0)
      .sort((left, right) => right.points - left.points)
      .map((entry, _index, sortedEntries) => ({
        rank: sortedEntries.findIndex(({ points }) => points === entry.points) + 1,
        ...entry,
      }));
    const ownEntry = entries.find(({ nickname }) => nickname === ownRecord.child.nickname) ?? null;
    return { entries: entries.slice(0, LEADERBOARD_SIZE), ownEntry };
  },
};
