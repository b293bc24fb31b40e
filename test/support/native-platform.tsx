import { PlatformContext } from '@/lib/platform/adapters';
import { nativeAdapters } from '@/lib/platform/native-adapters';

/** The `wrapper` for rendering a component that contains a button. */
export function NativePlatform({ children }) {
  return (
    <PlatformContext value={nativeAdapters}>
      <nativeAdapters.Root>{children}</nativeAdapters.Root>
    </PlatformContext>
  );
}
