import { listSymbolKeys, MAX_NUMBER_LENGTH } from '@sunbula/core';
import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import clsx from 'clsx';
import { memo, useMemo, useRef } from 'react';
import { TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { playHaptic } from '@/lib/haptics';
import { useDirection } from '@/lib/hooks/use-direction';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import { ContentText } from '../../content/ContentText';
import { VerdictBadge } from '../../feedback/VerdictMark';
import { CARD_STATUS_CLASSES } from '../ItemCard';
import type { QuestionInputProps, QuestionView } from '../question-view';
import { Keypad } from './Keypad';

function NumericInput({
  question,
  stepIndex,
  draft,
  verdict,
  isReadOnly,
  onChange,
  onSubmit,
}: QuestionInputProps<'numericInput'>) {
  const { t } = useTranslation();
  const direction = useDirection();
  const inputRef = useRef<TextInput>(null);
  const symbolKeys = useMemo(() => listSymbolKeys(question), [question]);

  // The field takes focus for a hardware keyboard; the system's on-screen keyboard stays closed.
  useStepActivation(stepIndex, () => {
    const input: Pick<HTMLElement, 'focus'> | null = inputRef.current;
    // A browser would scroll the start of a long prompt out of view.
    if (!isReadOnly) input?.focus({ preventScroll: true });
  });

  const appendCharacter = useStableCallback((character: string) => {
    if (isReadOnly) return;
    playHaptic('selection');
    // After an incorrect try, the first key starts a new answer.
    onChange({ value: `${verdict ? '' : draft.value}${character}`.slice(0, MAX_NUMBER_LENGTH) });
  });

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View
          className={clsx(
            'flex-1 flex-row items-center overflow-hidden rounded-lg border-2',
            CARD_STATUS_CLASSES[verdict ?? 'linked'],
          )}
        >
          <TextInput
            ref={inputRef}
            testID="numeric-input"
            aria-label={t('player.answerField')}
            value={draft.value}
            readOnly={isReadOnly}
            maxLength={MAX_NUMBER_LENGTH}
            inputMode="none"
            autoComplete="off"
            autoCorrect={false}
            blurOnSubmit={false}
            onChangeText={(value) => onChange({ value })}
            onSubmitEditing={() => onSubmit(draft)}
            className={clsx(
              'min-h-16 min-w-0 flex-1 rounded-lg px-3 py-0 text-foreground web:outline-none',
              direction === 'rtl' ? '-my-1.5 font-naskh text-glyph' : 'font-strong text-display',
            )}
            style={{ textAlign: 'center', writingDirection: direction }}
          />
          {/\p{Nd}\/\p{Nd}/u.test(draft.value) && <ContentText text={draft.value} className="shrink px-8" />}
          {verdict && <VerdictBadge verdict={verdict} />}
        </View>
        <IconButton
          testID="key-backspace"
          icon={IconBackspace}
          label={t('player.keys.backspace')}
          disabled={isReadOnly}
          onPress={() => onChange({ value: draft.value.slice(0, -1) })}
        />
      </View>
      <Keypad symbolKeys={symbolKeys} onPress={appendCharacter} />
    </>
  );
}

export const numericInputView: QuestionView<'numericInput'> = {
  Input: memo(NumericInput),
  hasCheckButton: true,
  createDraft: () => ({ value: '' }),
  listAnswerRows: ({ correctValue }) => [[{ id: 'value', text: correctValue }]],
};
