import { compileLesson, compileSkills } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import type { Finding } from '../finding';
import { findSkillCode, type LessonFile } from '../lesson-file/lesson-schema';
import { isQuestion } from '../lesson-file/step-schema';
import { checkSteps } from './check-steps';
import { locateFindings, type LessonFinding } from './locate-findings';
import { checkPrerequisiteCycles } from './prerequisites';

function checkQuestionReferences(lesson: LessonFile): LessonFinding[] {
  const { steps, bank, skills, page } = lesson;
  const findings: LessonFinding[] = [];
  for (const [index, step] of [...steps, ...bank].entries()) {
    if (!isQuestion(step)) continue;
    const addFinding = (field: string, message: string) =>
      findings.push({ stepNumber: index + 1, field, message });
    const skillCode = findSkillCode(lesson, step);
    if (skillCode && !skills.some(({ code }) => code === skillCode)) {
      addFinding('skill', `"${skillCode}" is not one of the lesson's skills`);
    }
    if (step.exercise > page.exercises.length) {
      addFinding('exercise', `refers to exercise ${step.exercise} of a page with ${page.exercises.length}`);
    }
    if (step.sentence && !steps.slice(0, index).some(({ kind }) => kind === 'listen')) {
      addFinding('sentence', 'no listen step precedes this question');
    }
  }
  return findings;
}

function checkSkills(lessons: LessonFile[]): Finding[] {
  const skills = lessons.flatMap((lesson) =>
    compileSkills(lesson).map((skill) => ({ ...skill, location: lesson.path })),
  );
  const firstDefinitions = new Map(skills.toReversed().map((skill) => [skill.id, skill]));
  const findings = checkPrerequisiteCycles(skills, 'skills.prerequisite');
  for (const skill of skills) {
    const { location, code, prerequisiteSkillId } = skill;
    const firstDefinition = firstDefinitions.get(skill.id);
    if (firstDefinition !== skill) {
      const message = `"${code}" is already defined in ${firstDefinition?.location}`;
      findings.push({ location, field: 'skills.code', message });
    }
    if (prerequisiteSkillId && !firstDefinitions.has(prerequisiteSkillId)) {
      const message = `no valid ${skill.subjectId} lesson defines the prerequisite of "${code}"`;
      findings.push({ location, field: 'skills.prerequisite', message });
    }
  }
  return findings;
}

/**
 * Finds the defects that would make a lesson unplayable; `content:load` refuses files that have one.
 * `relatedLessons` define further skills, and are not checked themselves.
 */
export function checkLessonIntegrity(lessons: LessonFile[], relatedLessons: LessonFile[] = []): Finding[] {
  return [
    ...lessons.flatMap((lesson) =>
      locateFindings(lesson, [
        ...checkQuestionReferences(lesson),
        ...checkSteps(compileLesson(lesson, EMPTY_MEDIA_RESOLVER).steps),
      ]),
    ),
    ...checkSkills([...relatedLessons, ...lessons]).filter(
      ({ location }) => !relatedLessons.some(({ path }) => path === location),
    ),
  ];
}
