import type { ChildLesson } from '@sunbula/core';

interface Unit {
  semester: number;
  unit: number;
  unitTitle: string | null;
  lessons: ChildLesson[];
}

export type UnitItem = Unit & { type: 'unit'; key: string };

export interface TestItem {
  type: 'test';
  key: string;
  semester: number;
  /** Undefined in a semester's test. */
  unit?: number;
  isLocked: boolean;
}

export type ListItem = UnitItem | TestItem | { type: 'lesson'; key: string; lesson: ChildLesson };

/** With more lessons above it, the current one would be below the first screen. */
const MAX_LEADING_LESSON_COUNT = 2;

function groupByUnit(lessons: readonly ChildLesson[]): Unit[] {
  const units: Unit[] = [];
  for (const lesson of lessons) {
    const { semester, unit, unitTitle } = lesson;
    const lastUnit = units.at(-1);
    if (lastUnit?.semester === semester && lastUnit.unit === unit) lastUnit.lessons.push(lesson);
    else units.push({ semester, unit, unitTitle, lessons: [lesson] });
  }
  return units;
}

const hasQuestions = ({ lessons }: Unit) => lessons.some(({ skills }) => skills.length > 0);
const hasOpenQuestions = ({ lessons }: Unit) =>
  lessons.some(({ skills, isLocked }) => skills.length > 0 && !isLocked);

/** A semester's test follows its last open unit. It stays locked at the end while it would equal a unit's. */
function listTests(current: Unit, units: readonly Unit[]): TestItem[] {
  if (!hasQuestions(current)) return [];
  const { semester, unit } = current;
  const tests: TestItem[] = [
    {
      type: 'test',
      key: `unit-test-${semester}-${unit}`,
      semester,
      unit,
      isLocked: !hasOpenQuestions(current),
    },
  ];
  const semesterUnits = units.filter((other) => other.semester === semester && hasQuestions(other));
  const openUnits = semesterUnits.filter(hasOpenQuestions);
  const isLocked = openUnits.length < 2;
  if (semesterUnits.length > 1 && current === (isLocked ? semesterUnits : openUnits).at(-1))
    tests.push({ type: 'test', key: `semester-test-${semester}`, semester, isLocked });
  return tests;
}

/** Lists each unit's heading, lessons and tests. Recommended lessons have their rows above the list. */
export function listSubjectItems(lessons: readonly ChildLesson[]): ListItem[] {
  return groupByUnit(lessons).flatMap((unit, _index, units): ListItem[] => [
    { ...unit, type: 'unit', key: `unit-${unit.semester}-${unit.unit}` },
    ...unit.lessons
      .filter(({ isRecommended }) => !isRecommended)
      .map((lesson) => ({ type: 'lesson' as const, key: lesson.id, lesson })),
    ...listTests(unit, units),
  ]);
}

/** The index at which the list opens: the heading of the lesson's unit or, in a long unit, the row above it. */
export function findAnchorIndex(items: readonly ListItem[], lessonId: string | undefined): number {
  for (const [index, item] of items.entries()) {
    if (item.type !== 'unit') continue;
    const rowIndex = item.lessons
      .filter(({ id, isRecommended }) => id === lessonId || !isRecommended)
      .findIndex(({ id }) => id === lessonId);
    if (rowIndex !== -1) return rowIndex > MAX_LEADING_LESSON_COUNT ? index + rowIndex : index;
  }
  return 0;
}
