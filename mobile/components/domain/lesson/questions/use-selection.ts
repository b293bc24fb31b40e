import { useState } from 'react';

/** The blank, cell or card that the pupil has selected. Each graded try, a new `lastAnswer`, clears it. */
export function useSelection<Value>(lastAnswer: unknown) {
  const [selection, setSelection] = useState<{ value: Value | undefined; lastAnswer: unknown }>();
  const selectedValue = selection?.lastAnswer === lastAnswer ? selection?.value : undefined;
  return [selectedValue, (value: Value | undefined) => setSelection({ value, lastAnswer })] as const;
}
