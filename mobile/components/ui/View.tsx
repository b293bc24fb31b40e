import type { ComponentProps, ComponentType, Ref } from 'react';
import { View as NativeView, Platform } from 'react-native';
import { toDomProps } from './dom-props';

type ViewProps = ComponentProps<typeof NativeView> & { ref?: Ref<NativeView> };

function BrowserView(props: ViewProps) {
  const domProps = toDomProps(props, 'view');
  return domProps ? <div {...domProps} /> : <NativeView {...props} />;
}

export type View = NativeView;
// eslint-disable-next-line @typescript-eslint/no-redeclare -- like React Native's class, it is a type and a value
export const View: ComponentType<ViewProps> = Platform.OS === 'web' ? BrowserView : NativeView;
