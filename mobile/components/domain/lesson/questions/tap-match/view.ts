import { createElement, memo } from 'react';
import type { QuestionView } from '../question-view';
import { DiagramAnswer, DiagramInput } from './DiagramInput';
import { GroupsAnswer, GroupsInput } from './GroupsInput';
import { TapMatchAnswer, TapMatchInput } from './TapMatchInput';

const LAYOUTS = {
  columns: { Input: memo(TapMatchInput), Answer: TapMatchAnswer, gesture: 'match' },
  groups: { Input: memo(GroupsInput), Answer: GroupsAnswer, gesture: 'sort' },
  diagram: { Input: memo(DiagramInput), Answer: DiagramAnswer, gesture: 'label' },
} as const;

export const tapMatchView: QuestionView<'tapMatch'> = {
  Input: (props) => createElement(LAYOUTS[props.question.layout ?? 'columns'].Input, props),
  Answer: (props) => createElement(LAYOUTS[props.question.layout ?? 'columns'].Answer, props),
  hasCheckButton: true,
  createDraft: () => ({ pairs: [] }),
  getGesture: ({ layout = 'columns' }) => LAYOUTS[layout].gesture,
  includesPicture: ({ layout }) => layout === 'diagram',
};
