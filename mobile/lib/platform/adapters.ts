import type { TextDirection } from '@sunbula/core';
import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

export interface PagerProps {
  index: number;
  /** A swipe cannot pass this page. */
  lastReachableIndex: number;
  pageCount: number;
  direction: TextDirection;
  onIndexChange(index: number): void;
  renderPage(index: number): ReactNode;
}

export interface ModalProps {
  label: string;
  /** While false, the modal is hidden and may prepare its content. */
  isOpen: boolean;
  isAnimated?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** What differs between a phone and a browser. Each entry point passes its own. */
export interface PlatformAdapters {
  Modal: ComponentType<ModalProps>;
  Pager: ComponentType<PagerProps>;
  /** Registers a handler of the system Back button; the newest runs first and returns true to consume it. */
  addBackHandler(handleBack: () => boolean): () => void;
  applyLocale?(language: string, direction: TextDirection): void;
  /** Replaces React Native's `fontScale`, which is always 1 in a browser. */
  getFontScale?(): number;
}

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const adapters = useContext(PlatformContext);
  if (!adapters) throw new Error('usePlatform requires a PlatformContext provider');
  return adapters;
}
