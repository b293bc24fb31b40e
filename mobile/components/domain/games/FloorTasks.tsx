import { applyChoice, INITIAL_FLOOR_PLAY, toArabicIndicDigits, type GameTask } from '@sunbula/core';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { useEffect, useState } from 'react';
import { effectsClips } from '@/assets/audio/effects';
import { gamesClips } from '@/assets/audio/games';
import { lettersClips } from '@/assets/audio/letters';
import { DirectionView } from '@/components/layout/DirectionView';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { playHaptic } from '@/lib/haptics';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { FloorHeader } from './FloorHeader';
import { GameChoice } from './GameChoice';
import { GameGlyph } from './GameGlyph';
import { ObjectGroups } from './ObjectGroups';

const NEXT_TASK_DELAY_MS = 900;

interface FloorTasksProps {
  floor: number;
  tasks: GameTask[];
  /** Called on the tap that solves the last task. */
  onSolved(missedCount: number): void;
  /** Called once that tap's verdict has been shown, so that a double tap cannot reach the next view. */
  onFinish(): void;
}

export function FloorTasks({ floor, tasks, onSolved, onFinish }: FloorTasksProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const playClips = usePlayClips();
  const [play, setPlay] = useState(INITIAL_FLOOR_PLAY);
  const { taskIndex, solvedCount, incorrectChoice } = play;
  const task = tasks[taskIndex];
  const isSolved = solvedCount === task?.solution.length;
  const isLastTask = taskIndex === tasks.length - 1;
  const soundClip = task?.sound && lettersClips[task.sound];
  const instructionClip = task && gamesClips[task.instruction];

  // A repeated instruction is left out when the task has a sound of its own.
  const speakNewTask = useStableCallback(() =>
    playClips(
      soundClip && task?.instruction === tasks[taskIndex - 1]?.instruction ? undefined : instructionClip,
      soundClip,
    ),
  );
  useEffect(() => void speakNewTask(), [speakNewTask, taskIndex]);

  const leaveTask = useStableCallback(() =>
    isLastTask ? onFinish() : setPlay({ ...play, taskIndex: taskIndex + 1, solvedCount: 0 }),
  );
  useEffect(() => {
    if (!isSolved) return;
    const timer = setTimeout(leaveTask, NEXT_TASK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSolved, leaveTask]);

  if (!task) return null;

  const handleChoice = (choiceIndex: number) => {
    const nextPlay = applyChoice(play, task, choiceIndex);
    if (nextPlay === play) return;
    const isCorrect = nextPlay.incorrectChoice === undefined;
    setPlay(nextPlay);
    playHaptic(isCorrect ? 'correct' : 'incorrect');
    void (isCorrect
      ? playClips(effectsClips.correct)
      : playClips(effectsClips.incorrect, soundClip ?? instructionClip));
    if (isLastTask && nextPlay.solvedCount === task.solution.length)
      onSolved(nextPlay.missedTaskIndexes.length);
  };

  const replayButton = (
    <IconButton
      variant="accent"
      icon={IconVolume}
      label={t('player.replay')}
      onPress={() => playClips(instructionClip, soundClip)}
      className={isNarrow ? undefined : 'h-16 w-16'}
    />
  );

  return (
    <>
      {/* With enlarged text, a row for the button would push the choices off the screen. */}
      <FloorHeader
        floor={floor}
        progress={(taskIndex + Number(isSolved)) / tasks.length}
        trailing={isNarrow && replayButton}
      />
      <Card testID={`task-${taskIndex}`} className="gap-2">
        <View className="flex-row items-center gap-3">
          {!isNarrow && replayButton}
          <Text variant={isNarrow ? 'label' : 'heading'} aria-live="polite" className="flex-1">
            {t(`games.instructions.${task.instruction}`)}
          </Text>
        </View>
        {task.groupSizes && <ObjectGroups groupSizes={task.groupSizes} />}
        {task.caption ? <GameGlyph text={task.caption} size={44} color="foreground" /> : null}
      </Card>
      <DirectionView
        key={taskIndex}
        direction="rtl"
        className="grow flex-row items-center justify-center gap-1.5"
      >
        {task.choices.map((choice, index) => (
          <GameChoice
            key={index}
            index={index}
            choiceCount={task.choices.length}
            text={toArabicIndicDigits(choice)}
            verdict={
              task.solution.slice(0, solvedCount).includes(index)
                ? 'correct'
                : index === incorrectChoice
                  ? 'incorrect'
                  : undefined
            }
            isFloating={task.instruction === 'catchLetter'}
            onPress={() => handleChoice(index)}
          />
        ))}
      </DirectionView>
    </>
  );
}
