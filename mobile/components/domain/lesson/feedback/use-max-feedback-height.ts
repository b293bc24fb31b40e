import type { QuestionType } from '@sunbula/core';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLowWindow } from '@/lib/hooks/use-is-low-window';
import { getQuestionView } from '../questions/registry';

/** The player's header and buttons, and the feedback's padding. */
const FRAME_HEIGHT = 160;
const OFFLINE_BANNER_HEIGHT = 34;
const MAX_HEIGHT_RATIO = 0.38;
const MAX_HEIGHT_RATIO_WITH_PICTURE = 0.5;
/** The title and two lines. */
const MIN_HEIGHT = 150;

/** The height beyond which the feedback on a question of `questionType` scrolls. */
export function useMaxFeedbackHeight(questionType: QuestionType | undefined, hasPicture: boolean): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = height - top - bottom - FRAME_HEIGHT;
  if (useIsLowWindow()) return freeHeight - OFFLINE_BANNER_HEIGHT;
  const inputHeight = (questionType && getQuestionView(questionType).minInputHeight) ?? 0;
  const maxHeightRatio = hasPicture ? MAX_HEIGHT_RATIO_WITH_PICTURE : MAX_HEIGHT_RATIO;
  return Math.max(MIN_HEIGHT, Math.min(height * maxHeightRatio, freeHeight - inputHeight));
}
