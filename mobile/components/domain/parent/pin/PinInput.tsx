import { toWesternDigits } from '@sunbula/core';
import clsx from 'clsx';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { View } from '@/components/ui/View';
import { PIN_LENGTH } from '@/lib/pin/pin-schema';

interface PinInputProps {
  label: string;
  isVerifying: boolean;
  onComplete(pin: string): void;
}

/** One text input under a row of digit boxes. It stays editable, so the keyboard stays open. */
export function PinInput({ label, isVerifying, onComplete }: PinInputProps) {
  const [digits, setDigits] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const filledCount = isVerifying && !digits ? PIN_LENGTH : digits.length;

  function handleChange(text: string) {
    const newDigits = toWesternDigits(text).replace(/\D/g, '');
    const isComplete = newDigits.length >= PIN_LENGTH;
    setDigits(isComplete ? '' : newDigits);
    if (isComplete) onComplete(newDigits);
  }

  return (
    <DirectionView direction="ltr">
      <TextInput
        testID="pin-input"
        aria-label={label}
        autoFocus
        secureTextEntry
        caretHidden
        autoComplete="off"
        inputMode="numeric"
        value={digits}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="h-16 w-68 text-body web:outline-none"
      />
      <View aria-hidden className="pointer-events-none absolute inset-0 flex-row gap-3 bg-background">
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-16 w-14.5 grow items-center justify-center rounded-lg',
              isFocused && index === filledCount
                ? 'border-2 border-success-border bg-success-background'
                : 'border border-input-border bg-card',
            )}
          >
            {index < filledCount && <View className="h-4 w-4 rounded-full bg-foreground" />}
          </View>
        ))}
      </View>
    </DirectionView>
  );
}
