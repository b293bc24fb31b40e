import type { TextDirection } from '@sunbula/core';
import { ROOT_FONT_SIZE } from '../theme';

const PLAY_REJECTION_NAMES = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

export function applyDocumentLocale(language: string, direction: TextDirection): void {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
  // The browser's translation would give away an English lesson's answers and rewrite Quranic text.
  document.documentElement.translate = false;
}

export function getDocumentFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE;
}

/**
 * expo-audio and expo-video discard the promise of `HTMLMediaElement.play()`. The same failures
 * reach the app as status events, so these rejections are already handled.
 */
export function suppressPlayRejections(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (!(event.reason instanceof DOMException && PLAY_REJECTION_NAMES.includes(event.reason.name))) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}
