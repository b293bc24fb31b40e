import { compileLesson, type CompiledLesson } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import type { Finding } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { isQuestion } from '../lesson-file/step-schema';
import { checkSteps } from './check-steps';
import { checkPrerequisiteCycles } from './prerequisites';

function checkQuestionReferences({ path, steps, skills, page }: LessonFile): Finding[] {
  const findings: Finding[] = [];
  for (const [index, step] of steps.entries()) {
    if (!isQuestion(step)) continue;
    const addFinding = (field: string, message: string) =>
      findings.push({ location: path, stepNumber: index + 1, field, message });
    if (step.skill && !skills.some(({ code }) => code === step.skill)) {
      addFinding('skill', `"${step.skill}" is not one of the lesson's skills`);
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

function checkSkills(lessons: CompiledLesson[]): Finding[] {
  const skills = lessons.flatMap((lesson) =>
    lesson.skills.map((skill) => ({ ...skill, location: lesson.path })),
  );
  const findings = checkPrerequisiteCycles(skills, 'skills.prerequisite');
  for (const skill of skills) {
    const { location, code, prerequisiteSkillId } = skill;
    const firstDefinition = skills.find(({ id }) => id === skill.id);
    if (firstDefinition !== skill) {
      const message = `"${code}" is already defined in ${firstDefinition?.location}`;
      findings.push({ location, field: 'skills.code', message });
    }
    if (prerequisiteSkillId && !skills.some(({ id }) => id === prerequisiteSkillId)) {
      const message = `no valid ${skill.subjectId} lesson defines the prerequisite of "${code}"`;
      findings.push({ location, field: 'skills.prerequisite', message });
    }
  }
  return findings;
}

/** Finds the defects that would make a lesson unplayable; `content:load` refuses files that have one. */
export function checkLessonIntegrity(lessons: LessonFile[]): Finding[] {
  const compiledLessons = lessons.map((lesson) => compileLesson(lesson, EMPTY_MEDIA_RESOLVER));
  return [
    ...lessons.flatMap(checkQuestionReferences),
    ...compiledLessons.flatMap(({ path, steps }) =>
      checkSteps(steps).map((finding) => ({ ...finding, location: path })),
    ),
    ...checkSkills(compiledLessons),
  ];
}
