import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { Column } from '@/components/layout/Column';

/** Scrolls a step vertically and leaves horizontal swipes to the pager. */
export function StepScrollView({ children, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="web:touch-pan-y"
      contentContainerClassName="grow"
      {...props}
    >
      <Column className="grow gap-3 pb-3">{children}</Column>
    </ScrollView>
  );
}
