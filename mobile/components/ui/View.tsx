import type { ComponentType, Ref } from 'react';
import {
  View as NativeView,
  Platform,
  type AccessibilityProps,
  type LayoutRectangle,
  type ViewProps as NativeViewProps,
} from 'react-native';
import { useDomProps } from './dom-props';

/** What a native view and a DOM element have in common. */
export type View = Pick<HTMLElement, 'focus' | 'getBoundingClientRect'>;

/** The props that mean the same on a phone and in a browser, and the phone's accessibility props. */
export interface ViewProps
  extends
    AccessibilityProps,
    Pick<NativeViewProps, 'children' | 'className' | 'collapsable' | 'style' | 'tabIndex' | 'testID'> {
  ref?: Ref<View>;
  onLayout?(event: { nativeEvent: { layout: LayoutRectangle } }): void;
}

function BrowserView(props: ViewProps) {
  return <div {...useDomProps(props, 'view')} />;
}

// eslint-disable-next-line @typescript-eslint/no-redeclare -- like React Native's class, it is a type and a value
export const View = (Platform.OS === 'web' ? BrowserView : NativeView) as ComponentType<ViewProps>;
