import type { TextDirection } from '@sunbula/core';
import { createContext, useContext, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import type { TouchableProps } from '@/components/ui/Touchable';

export interface PagerProps {
  index: number;
  /** A swipe cannot pass this page. */
  lastReachableIndex: number;
  pageCount: number;
  direction: TextDirection;
  onIndexChange(index: number): void;
  renderPage(index: number): ReactNode;
}

/** What differs between a phone and a browser. Each entry point passes its own. */
export interface PlatformAdapters {
  /** Wraps the whole app. */
  Root: ComponentType<PropsWithChildren>;
  Button: ComponentType<TouchableProps>;
  Pager: ComponentType<PagerProps>;
  /** Registers a handler of the system Back button; the newest runs first and returns true to consume it. */
  addBackHandler(handleBack: () => boolean): () => void;
  applyLocale?(language: string, direction: TextDirection): void;
  /** Replaces React Native's `fontScale`, which is always 1 in a browser. */
  getFontScale?(): number;
  /** Restarts the app as the server's release. Resolves only if that release is already running. */
  updateApp?(): Promise<void>;
}

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const adapters = useContext(PlatformContext);
  if (!adapters) throw new Error('usePlatform requires a PlatformContext provider');
  return adapters;
}
