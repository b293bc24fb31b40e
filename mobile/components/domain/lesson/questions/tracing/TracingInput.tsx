import { compactStrokes, createGlyphModel, findPenPosition } from '@sunbula/core';
import IconArrowsMove from '@tabler/icons-react-native/IconArrowsMove';
import IconEraser from '@tabler/icons-react-native/IconEraser';
import IconEye from '@tabler/icons-react-native/IconEye';
import { memo, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import type { QuestionAnswerProps, QuestionInputProps, QuestionView } from '../question-view';
import { StatusAnnouncement } from '../StatusAnnouncement';
import { Board } from './Board';
import { GuideLayer, InkLayer, StartLayer } from './BoardLayers';
import { PenKeys } from './PenKeys';
import { PhaseIndicator } from './PhaseIndicator';
import { StrokeDemonstration } from './StrokeDemonstration';
import { useTracing } from './use-tracing';
import { WritingSurface } from './WritingSurface';

const [MIN_BOARD_SIZE, MAX_BOARD_SIZE, ANSWER_BOARD_SIZE] = [180, 440, 140];
/** The screen's padding, the board's border and the column of buttons beside it. */
const RESERVED_WIDTH = 100;
const MAX_HEIGHT_RATIO = 0.5;
const INK_COLORS = { correct: 'success-border', incorrect: 'danger-border' } as const;

function TracingInput(props: QuestionInputProps<'tracing'>) {
  const { question, stepIndex, draft, verdict, lastAnswer, isReadOnly, onSubmit } = props;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const model = useMemo(() => createGlyphModel(question.glyph), [question]);
  const { isGuided } = draft;
  const size = Math.max(
    MIN_BOARD_SIZE,
    Math.min(width - RESERVED_WIDTH, height * MAX_HEIGHT_RATIO, MAX_BOARD_SIZE),
  );

  const [hasPenKeys, setHasPenKeys] = useState(false);
  const { activity, setActivity, passedStrokes, keptStrokes, shownVerdict, writeStrokes } = useTracing(props);
  useStepActivation(stepIndex, () => !isReadOnly && isGuided && setActivity('watching'));
  const hasGuide =
    isGuided || activity === 'watching' || shownVerdict === 'incorrect' || Boolean(passedStrokes);

  function getHelpKey() {
    if (isReadOnly) return verdict === 'incorrect' ? 'movesOn' : undefined;
    if (isGuided) return lastAnswer ? undefined : 'followGuide';
    return lastAnswer?.isGuided === false ? undefined : 'writeAlone';
  }
  const helpKey = getHelpKey();

  return (
    <>
      <PhaseIndicator
        phase={activity === 'watching' ? 'watch' : isGuided || passedStrokes ? 'trace' : 'write'}
      />
      <View className="flex-row justify-center gap-2">
        <Board glyph={question.glyph} model={model} size={size} verdict={shownVerdict}>
          {hasGuide && <GuideLayer model={model} />}
          <InkLayer
            testID="tracing-ink"
            strokes={passedStrokes ?? (shownVerdict ? draft.strokes : keptStrokes)}
            color={shownVerdict ? INK_COLORS[shownVerdict] : 'accent-text'}
          />
          {hasGuide && !passedStrokes && <StartLayer start={findPenPosition(model, keptStrokes)} />}
          {activity === 'watching' && !isMotionReduced && (
            <StrokeDemonstration model={model} onEnd={() => setActivity('waiting')} />
          )}
          {!isReadOnly && !passedStrokes && (
            <WritingSurface
              size={size}
              onTouch={() => setActivity('writing')}
              onStroke={(stroke) => writeStrokes([...keptStrokes, stroke])}
            />
          )}
        </Board>
        <View className="justify-center gap-3">
          <IconButton
            testID="tracing-replay"
            icon={IconEye}
            label={t('questions.tracing.replay')}
            onPress={() => setActivity('watching')}
          />
          <IconButton
            testID="tracing-erase"
            icon={IconEraser}
            label={t('questions.tracing.erase')}
            disabled={isReadOnly}
            onPress={() => writeStrokes([])}
          />
          <IconButton
            testID="tracing-keys"
            icon={IconArrowsMove}
            label={t('questions.tracing.useKeys')}
            variant={hasPenKeys ? 'accent' : 'outline'}
            aria-expanded={hasPenKeys}
            disabled={isReadOnly}
            onPress={() => setHasPenKeys(!hasPenKeys)}
          />
        </View>
      </View>
      {hasPenKeys && !isReadOnly && (
        <PenKeys
          model={model}
          isGuided={hasGuide}
          isBoardClear={keptStrokes.length === 0}
          onWrite={writeStrokes}
          onMistake={(strokes) => onSubmit({ strokes: compactStrokes(strokes), isGuided })}
        />
      )}
      {helpKey && (!hasPenKeys || isReadOnly) && (
        <InterfaceView>
          <Text testID="tracing-help" color="muted" isCentered>
            {t(`questions.tracing.${helpKey}`)}
          </Text>
        </InterfaceView>
      )}
      <StatusAnnouncement message={passedStrokes ? t('questions.tracing.writeAlone') : ''} />
    </>
  );
}

function TracingAnswer({ question: { glyph }, answer, isIncorrect }: QuestionAnswerProps<'tracing'>) {
  const model = useMemo(() => createGlyphModel(glyph), [glyph]);
  return (
    <Board
      glyph={glyph}
      model={model}
      size={ANSWER_BOARD_SIZE}
      verdict={isIncorrect ? 'incorrect' : undefined}
    >
      {isIncorrect && <GuideLayer model={model} />}
      <InkLayer strokes={answer.strokes} color={isIncorrect ? INK_COLORS.incorrect : 'accent-text'} />
      <StartLayer start={answer.strokes[0]?.[0]} />
    </Board>
  );
}

export const tracingView: QuestionView<'tracing'> = {
  Input: memo(TracingInput),
  Answer: TracingAnswer,
  hasCheckButton: true,
  minInputHeight: 340,
  createDraft: () => ({ strokes: [], isGuided: true }),
  getGesture: () => 'trace',
};
