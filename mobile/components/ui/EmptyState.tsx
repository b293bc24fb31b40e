import type { PropsWithChildren } from 'react';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { View } from './View';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title?: string;
  message: string;
  testID?: string;
}

export function EmptyState({ illustration, title, message, testID, children }: EmptyStateProps) {
  return (
    <View testID={testID} className="grow items-center justify-center gap-3 p-6">
      <Illustration name={illustration} size={96} />
      {title ? (
        <Text variant="title" isCentered>
          {title}
        </Text>
      ) : null}
      <Text color="muted" isCentered>
        {message}
      </Text>
      {children}
    </View>
  );
}
