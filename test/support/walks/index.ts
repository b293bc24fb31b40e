import { walkEntryScreens } from './entry';
import { walkMediaSteps, walkQuestions, walkSimulations } from './lesson';
import { walkParentScreens } from './parent';
import { walkPracticeScreens } from './practice';
import { walkGames, walkPupilScreens } from './pupil';

/**
 * Together the walks open every screen and overlay. Each starts on Welcome, takes the browser
 * fixtures, and calls `inspectScreen(screenName, readyTestId)` on each screen.
 */
export const SCREEN_WALKS = {
  entry: walkEntryScreens,
  pupil: walkPupilScreens,
  practice: walkPracticeScreens,
  question: walkQuestions,
  media: walkMediaSteps,
  simulation: walkSimulations,
  game: walkGames,
  parent: walkParentScreens,
};
