import { hasSharedTarget, type MatchPair, type QuestionItem, type TapMatchQuestion } from '@sunbula/core';
import clsx from 'clsx';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ContentPicture } from '../../content/ContentPicture';
import type { PictureTargets } from '../../content/picture/RegionTargets';
import { CardTray } from '../CardTray';
import { useShuffledItems } from '../item-layout';
import { getItemLabel } from '../ItemCard';
import { useNumberScript } from '../Keypad';
import type { QuestionAnswerProps, QuestionInputProps } from '../question-view';
import { Slot } from '../Slot';
import { StatusAnnouncement } from '../StatusAnnouncement';
import { useRepeatedTapCheck } from '../use-repeated-tap-check';
import { useSelection } from '../use-selection';
import { ItemContent } from './ItemContent';
import { addLink, getLinkStatus } from './links';

const PIN_OFFSET_STYLE = { transform: [{ translateX: 15 }, { translateY: -15 }] };

interface DiagramProps {
  question: TapMatchQuestion;
  seed: string;
  pairs: MatchPair[];
  activeRegionId?: string;
  getStatus(pair: MatchPair): ReturnType<typeof getLinkStatus>;
  onPressRegion?(regionId: string): void;
  onPressLabel?(item: QuestionItem): void;
}

/** The picture with its parts numbered, and the labels, each with the number of its part once it has one. */
function Diagram({
  question,
  seed,
  pairs,
  activeRegionId,
  getStatus,
  onPressRegion,
  onPressLabel,
}: DiagramProps) {
  const { t } = useTranslation();
  const toScript = useNumberScript();
  const labels = useShuffledItems(question.sourceItems, seed);
  const regionIds = question.targetItems.map(({ id }) => id);
  const getNumber = (regionId: string) => toScript(`${regionIds.indexOf(regionId) + 1}`);
  const statuses: PictureTargets['statuses'] = {};
  for (const pair of pairs) {
    const status = getStatus(pair);
    if (status !== 'linked') statuses[pair[1]] = status;
  }
  if (activeRegionId) statuses[activeRegionId] = 'selected';

  /** On the picture a pin points at its part with one corner, so that it does not cover a small part. */
  function renderPin(regionId: string, isOnPicture = true) {
    const isLabelled = regionId !== activeRegionId && pairs.some(([, targetId]) => targetId === regionId);
    const openClassName = regionId === activeRegionId ? 'border-ink bg-highlight' : 'border-ink bg-white';
    return (
      <View
        aria-hidden
        className={clsx(
          'h-7.5 w-7.5 items-center justify-center rounded-lg border-2',
          isOnPicture && 'rounded-bl-none',
          isLabelled ? 'border-white bg-accent' : openClassName,
        )}
        style={isOnPicture ? PIN_OFFSET_STYLE : undefined}
      >
        <Text
          variant="arabic"
          className="-mb-3 -mt-2"
          color={isLabelled ? 'white' : 'ink'}
          maxFontSizeMultiplier={1}
        >
          {getNumber(regionId)}
        </Text>
      </View>
    );
  }

  return (
    <>
      <ContentPicture
        picture={question.picture}
        targets={{ regionIds, statuses, renderMarker: renderPin, onPress: onPressRegion }}
      />
      <CardTray
        items={labels}
        usedItemIds={[]}
        renderCard={(props) => {
          const pair = pairs.find(([sourceId]) => sourceId === props.item.id);
          const label = getItemLabel(props.item, props.position, t);
          return (
            <>
              <Slot
                testID={`option-${props.item.id}`}
                label={pair ? t('player.matchItem', { label, partner: getNumber(pair[1]) }) : label}
                status={pair ? getStatus(pair) : 'idle'}
                onPress={onPressLabel && (() => onPressLabel(props.item))}
                className="mx-1 mt-3 min-h-touch min-w-touch grow rounded-lg border-2 border-b-4 px-3"
              >
                <ItemContent item={props.item} label={label} />
              </Slot>
              {pair && (
                <View className="pointer-events-none absolute -start-1 -top-2 z-20">
                  {renderPin(pair[1], false)}
                </View>
              )}
            </>
          );
        }}
      />
    </>
  );
}

/** A tapped label goes to the highlighted part; a tap on a placed label takes it back. */
export function DiagramInput({
  question,
  seed,
  draft: { pairs },
  lastAnswer,
  incorrectItemIds,
  isReadOnly,
  onChange,
}: QuestionInputProps<'tapMatch'>) {
  const playClips = usePlayClips();
  const isRepeatedTap = useRepeatedTapCheck();
  const [selectedRegionId, setSelectedRegionId] = useSelection<string>(lastAnswer);
  const activeRegion = question.targetItems.find(({ id }) =>
    selectedRegionId ? id === selectedRegionId : !pairs.some(([, targetId]) => targetId === id),
  );

  function pressLabel({ id: itemId, audio }: QuestionItem) {
    if (isReadOnly || (isRepeatedTap(itemId, lastAnswer) && !selectedRegionId)) return;
    const otherPairs = pairs.filter(([sourceId]) => sourceId !== itemId);
    const isTakenBack = otherPairs.length < pairs.length && !selectedRegionId;
    const regionId = activeRegion?.id ?? pairs.find((pair) => getStatus(pair) === 'incorrect')?.[1];
    playHaptic('selection');
    void playClips(audio);
    setSelectedRegionId(undefined);
    onChange({
      pairs:
        isTakenBack || !regionId
          ? otherPairs
          : addLink(pairs, [itemId, regionId], hasSharedTarget(question.correctPairs)),
    });
  }

  function getStatus(pair: MatchPair) {
    return getLinkStatus(pair, lastAnswer, incorrectItemIds);
  }

  return (
    <>
      <Diagram
        {...{ question, seed, pairs, getStatus }}
        activeRegionId={isReadOnly ? undefined : activeRegion?.id}
        onPressRegion={setSelectedRegionId}
        onPressLabel={pressLabel}
      />
      <StatusAnnouncement message={(pairs.length > 0 && activeRegion?.text) || ''} />
    </>
  );
}

export function DiagramAnswer({ question, seed, answer, incorrectItemIds }: QuestionAnswerProps<'tapMatch'>) {
  return (
    <Diagram
      question={question}
      seed={seed}
      pairs={answer.pairs}
      getStatus={([sourceId]) => (incorrectItemIds.includes(sourceId) ? 'incorrect' : 'correct')}
    />
  );
}
