import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, type ViewProps } from '@/components/ui/View';
import { Column } from './Column';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays still behind the content. */
  background?: ReactNode;
  /** The tab bar already clears the home indicator. */
  hasTabBar?: boolean;
  testID?: string;
}

/**
 * An edge-to-edge Android window does not shrink for the keyboard. `KeyboardAvoidingView` knows only
 * its position in its parent, so it needs the height of the status bar and banner above it.
 */
function AndroidKeyboardView({ children, ...props }: ViewProps) {
  const viewRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);
  return (
    <View
      {...props}
      ref={viewRef}
      onLayout={() => setTopOffset(viewRef.current?.getBoundingClientRect().top ?? 0)}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset} className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A page whose header scrolls with its content, which leaves room on a small phone with large text. */
export function Screen({ header, background, hasTabBar, testID, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const Container = Platform.OS === 'android' ? AndroidKeyboardView : View;
  return (
    <Container testID={testID} className="flex-1 bg-background">
      {background}
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: hasTabBar ? 0 : insets.bottom }}
      >
        {header}
        <Column className="grow gap-3 py-4">{children}</Column>
      </ScrollView>
    </Container>
  );
}
