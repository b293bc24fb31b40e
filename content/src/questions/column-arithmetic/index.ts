import { parseColumnProblem } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { createParsedSchema } from '../../lesson-file/fields';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

const problemSchema = createParsedSchema((source) => {
  const problem = parseColumnProblem(source);
  if (typeof problem === 'string') throw new CommandError(problem);
  return problem;
});

export const columnsKind = defineQuestionKind({
  schema: createQuestionSchema('columns', { problem: problemSchema }),
  getIdentity: ({ problem }) => [problem.operation, problem.operands],
  compileAnswerFields: ({ problem }) => ({ type: 'columnArithmetic', ...problem }),
});
