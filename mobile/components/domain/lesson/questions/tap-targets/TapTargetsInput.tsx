import { memo } from 'react';
import { playHaptic } from '@/lib/haptics';
import { ContentPicture } from '../../content/ContentPicture';
import { OptionGrid } from '../multiple-choice/OptionGrid';
import type { QuestionInputProps, QuestionView } from '../question-view';
import { useRepeatedTapCheck } from '../use-repeated-tap-check';
import { TextTargets, type TargetsProps } from './TextTargets';

const DIAGRAM_HEIGHT_RATIO = 0.5;

function Targets({ seed, ...props }: TargetsProps & { seed: string }) {
  const { question, statuses, onPress } = props;
  const { layout, targets, picture } = question;
  const cards = <OptionGrid options={targets} {...{ seed, statuses, onPress }} />;
  if (layout === 'cards') return cards;
  if (layout !== 'regions' || !picture) return <TextTargets {...props} />;
  const regionIds = targets.map(({ id }) => id);
  return (
    <ContentPicture
      picture={picture}
      maxHeightRatio={DIAGRAM_HEIGHT_RATIO}
      targets={{ regionIds, statuses, onPress }}
      fallback={cards}
    />
  );
}

/** A tap selects a target, and another clears it. Where one target is correct, a tap moves the selection. */
function TapTargetsInput({
  question,
  seed,
  draft: { targetIds },
  lastAnswer,
  incorrectItemIds,
  isReadOnly,
  onChange,
}: QuestionInputProps<'tapTargets'>) {
  const isRepeatedTap = useRepeatedTapCheck();

  function getStatus(targetId: string) {
    if (!lastAnswer?.targetIds.includes(targetId)) return 'selected';
    return incorrectItemIds.includes(targetId) ? 'incorrect' : 'correct';
  }

  function toggleTarget(targetId: string) {
    if (isReadOnly || isRepeatedTap(targetId, lastAnswer)) return;
    playHaptic('selection');
    if (question.correctTargetIds.length === 1) return onChange({ targetIds: [targetId] });
    const otherIds = targetIds.filter((id) => id !== targetId);
    onChange({ targetIds: targetIds.includes(targetId) ? otherIds : [...otherIds, targetId] });
  }

  const statuses = Object.fromEntries(targetIds.map((id) => [id, getStatus(id)] as const));
  return <Targets question={question} seed={seed} statuses={statuses} onPress={toggleTarget} />;
}

export const tapTargetsView: QuestionView<'tapTargets'> = {
  Input: memo(TapTargetsInput),
  Answer: ({ question, seed, answer, incorrectItemIds }) => (
    <Targets
      question={question}
      seed={seed}
      statuses={Object.fromEntries(
        answer.targetIds.map((id) => [id, incorrectItemIds.includes(id) ? 'incorrect' : 'correct'] as const),
      )}
    />
  ),
  hasCheckButton: true,
  createDraft: () => ({ targetIds: [] }),
  getGesture: ({ correctTargetIds }) => (correctTargetIds.length === 1 ? 'tapOne' : 'tapAll'),
  includesPicture: ({ layout }) => layout === 'regions',
};
