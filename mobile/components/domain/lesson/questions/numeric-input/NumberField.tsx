import { MAX_NUMBER_LENGTH } from '@sunbula/core';
import clsx from 'clsx';
import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import type { QuestionInputProps } from '../question-view';

/** The text of the answer, which a hardware keyboard can edit. The system's on-screen keyboard stays closed. */
export function NumberField({
  stepIndex,
  draft,
  isReadOnly,
  onChange,
  onSubmit,
  className,
}: QuestionInputProps<'numericInput'> & { className: string }) {
  const { t } = useTranslation();
  const direction = useDirection();
  const inputRef = useRef<TextInput>(null);
  useStepActivation(stepIndex, () => {
    const input: Pick<HTMLElement, 'focus'> | null = inputRef.current;
    // A browser would scroll the start of a long prompt out of view.
    if (!isReadOnly) input?.focus({ preventScroll: true });
  });
  // The bidi algorithm reverses digit groups at a space. A browser can override it; on a phone a no-break
  // space keeps them one number.
  const hasGroups = draft.value.includes(' ');
  return (
    <TextInput
      ref={inputRef}
      testID="numeric-input"
      aria-label={t('player.answerField')}
      value={Platform.OS === 'web' ? draft.value : draft.value.replaceAll(' ', '\u00A0')}
      readOnly={isReadOnly}
      maxLength={MAX_NUMBER_LENGTH}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      blurOnSubmit={false}
      onChangeText={(value) => onChange({ value: value.replaceAll('\u00A0', ' ') })}
      onSubmitEditing={() => onSubmit(draft)}
      className={clsx(
        'min-w-0 rounded-lg px-3 py-0 text-foreground web:outline-none',
        direction === 'rtl' ? '-my-1.5 font-naskh text-glyph' : 'font-strong text-display',
        hasGroups && 'web:[unicode-bidi:bidi-override]',
        className,
      )}
      style={{ textAlign: 'center', writingDirection: hasGroups ? 'ltr' : direction }}
    />
  );
}
