import { getNumberEntry, MAX_NUMBER_LENGTH, type SymbolKey } from '@sunbula/core';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconArrowUpRight from '@tabler/icons-react-native/IconArrowUpRight';
import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import clsx from 'clsx';
import { memo, useMemo, type PropsWithChildren } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { playHaptic } from '@/lib/haptics';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession } from '@/lib/lesson/hooks';
import { isDraftSubmitted, selectStepState } from '@/lib/lesson/session-state';
import { VerdictBadge } from '../../feedback/VerdictMark';
import { AnswerCards } from '../AnswerCards';
import { CARD_STATUS_CLASSES } from '../ItemCard';
import { DigitKeys, Key, useNumberScript } from '../Keypad';
import type { QuestionInputProps, QuestionView } from '../question-view';
import { useSelection } from '../use-selection';
import { FractionBoxes } from './FractionBoxes';
import { joinNumberParts, NUMBER_PART_NAMES, splitNumberParts, type NumberPartName } from './number-parts';
import { NumberField } from './NumberField';

const SYMBOLS = { minus: '-', separator: '.' };
const NEXT_BOX_ICONS = { whole: IconArrowUpRight, numerator: IconArrowDown, denominator: IconArrowUp };
const MAX_PART_LENGTH = 6;

type EntryProps = QuestionInputProps<'numericInput'> & ReturnType<typeof getNumberEntry>;

interface EntryFrameProps extends PropsWithChildren {
  symbolKeys: SymbolKey[];
  isReadOnly: boolean;
  onAppend(character: string): void;
  onDelete(): void;
}

/** The answer's field or boxes, with the keys that edit it. */
function EntryFrame({ symbolKeys, isReadOnly, onAppend, onDelete, children }: EntryFrameProps) {
  const { t } = useTranslation();
  const toScript = useNumberScript();
  const pressKey = useStableCallback((character: string) => {
    if (isReadOnly) return;
    playHaptic('selection');
    onAppend(character);
  });
  return (
    <>
      <View className="flex-row items-center gap-2">
        {children}
        <IconButton
          testID="key-backspace"
          icon={IconBackspace}
          label={t('player.keys.backspace')}
          disabled={isReadOnly}
          onPress={onDelete}
        />
      </View>
      <View className="-mx-1 gap-1">
        <DigitKeys onPress={pressKey} />
        {symbolKeys.length > 0 && (
          <View className="flex-row gap-1">
            {symbolKeys.map((id) => (
              <Key
                key={id}
                testID={`key-${id}`}
                aria-label={t(`player.keys.${id}`)}
                character={toScript(SYMBOLS[id])}
                onPress={() => pressKey(toScript(SYMBOLS[id]))}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

/** Reads the store when a key is pressed, because the `verdict` prop is deferred and a quick key precedes it. */
function useSubmittedDraftCheck(stepIndex: number): () => boolean {
  const { store } = useLessonSession();
  return () => isDraftSubmitted(selectStepState(store.getState(), stepIndex));
}

function LineEntry(props: EntryProps) {
  const { stepIndex, draft, verdict, onChange } = props;
  const isSubmitted = useSubmittedDraftCheck(stepIndex);
  return (
    <EntryFrame
      {...props}
      // After an incorrect try, the first key starts a new answer.
      onAppend={(character) =>
        onChange({ value: `${isSubmitted() ? '' : draft.value}${character}`.slice(0, MAX_NUMBER_LENGTH) })
      }
      onDelete={() => onChange({ value: draft.value.slice(0, -1) })}
    >
      <View
        className={clsx(
          'flex-1 flex-row items-center overflow-hidden rounded-lg border-2',
          CARD_STATUS_CLASSES[verdict ?? 'linked'],
        )}
      >
        <NumberField {...props} className="min-h-16 flex-1" />
        {verdict && <VerdictBadge verdict={verdict} />}
      </View>
    </EntryFrame>
  );
}

function StackedEntry(props: EntryProps) {
  const { layout, stepIndex, draft, verdict, lastAnswer, isReadOnly, onChange } = props;
  const isSubmitted = useSubmittedDraftCheck(stepIndex);
  const { t } = useTranslation();
  const parts = splitNumberParts(draft.value, layout === 'mixedNumber');
  const hasWholeBox = layout === 'mixedNumber' || parts.whole !== '';
  const names = NUMBER_PART_NAMES.filter((name) => hasWholeBox || name !== 'whole');
  const [activeName = hasWholeBox ? 'whole' : 'numerator', setActiveName] =
    useSelection<NumberPartName>(lastAnswer);
  const activeIndex = names.indexOf(activeName);

  function setPart(name: NumberPartName, text: string, otherParts = parts) {
    setActiveName(name);
    onChange({ value: joinNumberParts({ ...otherParts, [name]: text.slice(0, MAX_PART_LENGTH) }) });
  }

  /** After an incorrect try, the first key starts a new answer, unless a box was chosen to be rewritten. */
  function appendCharacter(character: string) {
    const keptParts = isSubmitted() ? splitNumberParts('', hasWholeBox) : parts;
    setPart(activeName, keptParts[activeName] + character, keptParts);
  }

  function selectBox(name: NumberPartName | undefined) {
    if (name && isSubmitted()) setPart(name, '');
    else setActiveName(name);
  }

  function deleteCharacter() {
    const name = parts[activeName] ? activeName : (names[activeIndex - 1] ?? activeName);
    setPart(name, parts[name].slice(0, -1));
  }

  return (
    <EntryFrame {...props} onAppend={appendCharacter} onDelete={deleteCharacter}>
      <NumberField {...props} className="absolute inset-0 opacity-0" />
      <IconButton
        testID="key-next-box"
        icon={NEXT_BOX_ICONS[activeName]}
        label={t('questions.nextBox')}
        disabled={isReadOnly}
        onPress={() => selectBox(names[activeIndex + 1])}
      />
      <FractionBoxes {...{ parts, hasWholeBox, activeName, verdict }} onSelect={selectBox} />
    </EntryFrame>
  );
}

function NumericInput(props: QuestionInputProps<'numericInput'>) {
  const entry = useMemo(() => getNumberEntry(props.question), [props.question]);
  const Entry = entry.layout === 'line' ? LineEntry : StackedEntry;
  return <Entry {...props} {...entry} />;
}

export const numericInputView: QuestionView<'numericInput'> = {
  Input: memo(NumericInput),
  Answer: ({ answer, isIncorrect }) => (
    <AnswerCards
      rows={[[{ id: 'value', text: answer.value }]]}
      incorrectItemIds={isIncorrect ? ['value'] : []}
    />
  ),
  hasCheckButton: true,
  minInputHeight: 260,
  createDraft: () => ({ value: '' }),
};
