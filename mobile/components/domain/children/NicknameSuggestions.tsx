import { containsFirstName, shuffleItems } from '@sunbula/core';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

const SUGGESTION_COUNT = 2;

/** The numeric suffix makes a clash with another family's nickname unlikely. */
export function NicknameSuggestions({
  firstName,
  onSelect,
}: {
  firstName: string;
  onSelect(nickname: string): void;
}) {
  const { t } = useTranslation();
  const [nicknames] = useState(() =>
    shuffleItems(t('children.nicknameStems').split(','), Math.random).map(
      (stem) => `${stem} ${t('common.number', { value: 100 + Math.floor(Math.random() * 900) })}`,
    ),
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      {nicknames
        .filter((nickname) => !containsFirstName(nickname, firstName))
        .slice(0, SUGGESTION_COUNT)
        .map((nickname) => (
          <Button
            key={nickname}
            testID="nickname-suggestion"
            variant="gold"
            isPill
            label={nickname}
            onPress={() => onSelect(nickname)}
          />
        ))}
    </View>
  );
}
