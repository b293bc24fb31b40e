import type { PlatformAdapters } from './adapters';
import { addNativeBackHandler } from './native-back';
import { NativeButton, NativeTouchRoot } from './NativeButton';
import { NativePager } from './NativePager';

export const nativeAdapters: PlatformAdapters = {
  Root: NativeTouchRoot,
  Button: NativeButton,
  Pager: NativePager,
  addBackHandler: addNativeBackHandler,
};
