import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './Column';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The tab bar already clears the home indicator. */
  hasTabBar?: boolean;
  testID?: string;
}

/** A page whose header scrolls with its content, which leaves room on a small phone with large text. */
export function Screen({ header, hasTabBar, testID, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View testID={testID} className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: hasTabBar ? 0 : insets.bottom }}
        >
          {header}
          <Column className="grow gap-3 py-4">{children}</Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
