import { toDateKey, type Child, type Dashboard, type GameResult, type SkillSummary } from '@sunbula/core';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { formatDate, formatMinutes } from '../dates';
import { formatPercent, getAttemptTitle } from './labels';

const MAX_SHARED_NEED_COUNT = 5;

const isInWeek = ({ week }: Dashboard, time: string) => week.some(({ date }) => date === toDateKey(time));

/** Lists what the child completed in the dashboard's week, as "Lessons: 3". Zero counts are left out. */
export function listWeekCounts(
  dashboard: Dashboard,
  gameResults: readonly GameResult[],
  t: TFunction,
): string[] {
  const floor = gameResults.filter(({ playedAt }) => isInWeek(dashboard, playedAt)).length;
  const counts = { ...dashboard.weekCompletions, floor };
  return (['lesson', 'practice', 'test', 'floor'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => t(`dashboard.counts.${name}`, { value: counts[name] }));
}

interface WeekSummary {
  child: Child;
  dashboard: Dashboard;
  gameResults: readonly GameResult[];
  getSubjectName(subjectId: string): string;
}

/** Returns the week as plain text for a message. */
export function formatWeekSummary(
  { child, dashboard, gameResults, getSubjectName }: WeekSummary,
  t: TFunction,
): string {
  const { week, tests, strengths, needs, stuckLessons } = dashboard;
  const formatItem = (title: string, subjectId: string, value: number) =>
    t('dashboard.share.item', {
      title,
      subject: getSubjectName(subjectId),
      percent: formatPercent(value, t),
    });
  const formatSkills = (skills: SkillSummary[]) => [
    ...new Set(skills.map(({ title, subjectId, value }) => formatItem(title, subjectId, value))),
  ];
  const addHeading = (heading: string, lines: string[]) =>
    lines.length > 0 ? [`${heading}:`, ...lines] : [];

  const dates = week.map(({ date }) => formatDate(parseISO(date), t));
  const minutes = week.reduce((sum, day) => sum + day.minutes, 0);
  const activityLines = [
    ...(minutes > 0 ? [t('dashboard.share.time', { minutes: formatMinutes(minutes, t) })] : []),
    ...listWeekCounts(dashboard, gameResults, t),
  ];
  const testLines = tests
    .filter(({ updatedAt }) => isInWeek(dashboard, updatedAt))
    .map((test) => formatItem(getAttemptTitle(test, t), test.subjectId, test.score));
  const weakSkills = [...stuckLessons.flatMap(({ skills }) => skills), ...needs];
  const sections = [
    [
      t('dashboard.share.title', {
        name: child.firstName,
        grade: t('common.grade', { context: String(child.grade) }),
      }),
      t('dashboard.share.dates', { first: dates[0], last: dates.at(-1) }),
    ],
    activityLines.length > 0 ? activityLines : [t('dashboard.share.noActivity')],
    addHeading(t('dashboard.tests'), testLines),
    addHeading(t('dashboard.strengths'), formatSkills(strengths)),
    addHeading(t('dashboard.needs'), formatSkills(weakSkills).slice(0, MAX_SHARED_NEED_COUNT)),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
