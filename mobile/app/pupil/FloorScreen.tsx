import { GAME_FLOORS, scoreFloor, type GameResult } from '@sunbula/core';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import IconTower from '@tabler/icons-react-native/IconTower';
import { useState } from 'react';
import { effectsClips } from '@/assets/audio/effects';
import { gamesClips } from '@/assets/audio/games';
import { FloorHeader } from '@/components/domain/games/FloorHeader';
import { FloorResult } from '@/components/domain/games/FloorResult';
import { FloorTasks } from '@/components/domain/games/FloorTasks';
import { GAME_STYLES } from '@/components/domain/games/game-styles';
import { GameBackground } from '@/components/domain/games/GameBackground';
import { Screen } from '@/components/layout/Screen';
import { AccentScope } from '@/components/layout/ThemeScope';
import { Button } from '@/components/ui/Button';
import { usePlayClips } from '@/lib/audio/hooks';
import { createId } from '@/lib/create-id';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useRecorder } from '@/lib/sync/hooks';
import type { FamilyScreenProps } from '../../lib/navigation/routes';

export function FloorScreen({ navigation, route }: FamilyScreenProps<'Floor'>) {
  const { t } = useTranslation();
  const { gameId, floor } = route.params;
  const { id: childId, avatarId } = useActiveChild();
  const recorder = useRecorder();
  const playClips = usePlayClips();
  const [tasks] = useState(() => GAME_FLOORS[gameId][floor - 1]?.generateTasks(Math.random) ?? []);
  const [result, setResult] = useState<GameResult>();
  const [isFinished, setIsFinished] = useState(false);
  const isTopFloor = floor === GAME_FLOORS[gameId].length;

  function recordResult(missedCount: number) {
    const gameResult = {
      id: createId(),
      childId,
      gameId,
      floor,
      ...scoreFloor(tasks.length, missedCount),
      playedAt: new Date().toISOString(),
    };
    recorder.recordGameResult(gameResult);
    setResult(gameResult);
  }

  function finishFloor() {
    setIsFinished(true);
    void playClips(effectsClips.complete, isTopFloor ? gamesClips.towerComplete : gamesClips.floorComplete);
  }

  return (
    <AccentScope color={GAME_STYLES[gameId].color}>
      <Screen background={<GameBackground />}>
        {result && isFinished ? (
          <>
            <FloorHeader floor={floor} progress={1} />
            <FloorResult starCount={result.stars} avatarId={avatarId} isTopFloor={isTopFloor} />
            {!isTopFloor && (
              <Button
                testID="next-floor"
                icon={IconArrowUp}
                label={t('games.nextFloor')}
                onPress={() => navigation.replace('Floor', { gameId, floor: floor + 1 })}
              />
            )}
            <Button
              variant="gold"
              icon={IconRotate}
              label={t('games.playAgain')}
              onPress={() => navigation.replace('Floor', { gameId, floor })}
            />
            <Button
              testID="back-to-tower"
              variant="outline"
              icon={IconTower}
              label={t('games.backToTower')}
              onPress={navigation.goBack}
            />
          </>
        ) : (
          <FloorTasks floor={floor} tasks={tasks} onSolved={recordResult} onFinish={finishFloor} />
        )}
      </Screen>
    </AccentScope>
  );
}
