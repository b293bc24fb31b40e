// Generated from content/interface-phrases/player.yaml by npm run content:generate-audio.
import { registerPhraseClips } from '@/lib/audio/phrase-keys';
import lockedArClip from './lockedAr.mp3';
import lockedEnClip from './lockedEn.mp3';
import needsInternetArClip from './needsInternetAr.mp3';
import needsInternetEnClip from './needsInternetEn.mp3';
import praise0ArClip from './praise0Ar.mp3';
import praise0EnClip from './praise0En.mp3';
import praise1ArClip from './praise1Ar.mp3';
import praise1EnClip from './praise1En.mp3';
import praise2ArClip from './praise2Ar.mp3';
import praise2EnClip from './praise2En.mp3';
import praise3ArClip from './praise3Ar.mp3';
import praise3EnClip from './praise3En.mp3';
import incompleteArClip from './incompleteAr.mp3';
import incompleteEnClip from './incompleteEn.mp3';
import passedArClip from './passedAr.mp3';
import passedEnClip from './passedEn.mp3';
import practiseArClip from './practiseAr.mp3';
import practiseEnClip from './practiseEn.mp3';
import subjectCompleteArClip from './subjectCompleteAr.mp3';
import subjectCompleteEnClip from './subjectCompleteEn.mp3';
import listenToTextArClip from './listenToTextAr.mp3';
import listenToTextEnClip from './listenToTextEn.mp3';
import wellDoneArClip from './wellDoneAr.mp3';
import wellDoneEnClip from './wellDoneEn.mp3';
import classPositionArClip from './classPositionAr.mp3';
import classPositionEnClip from './classPositionEn.mp3';
import todayStartArClip from './todayStartAr.mp3';
import todayStartEnClip from './todayStartEn.mp3';
import todayNextArClip from './todayNextAr.mp3';
import todayNextEnClip from './todayNextEn.mp3';
import todayCompleteArClip from './todayCompleteAr.mp3';
import todayCompleteEnClip from './todayCompleteEn.mp3';
import chooseSubjectArClip from './chooseSubjectAr.mp3';
import chooseSubjectEnClip from './chooseSubjectEn.mp3';
import chooseLessonArClip from './chooseLessonAr.mp3';
import chooseLessonEnClip from './chooseLessonEn.mp3';
import reviewDueArClip from './reviewDueAr.mp3';
import reviewDueEnClip from './reviewDueEn.mp3';
import fieldArClip from './fieldAr.mp3';
import fieldEnClip from './fieldEn.mp3';
import arabicArClip from './arabicAr.mp3';
import arabicEnClip from './arabicEn.mp3';
import mathematicsArClip from './mathematicsAr.mp3';
import mathematicsEnClip from './mathematicsEn.mp3';
import englishArClip from './englishAr.mp3';
import englishEnClip from './englishEn.mp3';
import islamicArClip from './islamicAr.mp3';
import islamicEnClip from './islamicEn.mp3';

export const playerClips = registerPhraseClips('player', {
  lockedAr: lockedArClip,
  lockedEn: lockedEnClip,
  needsInternetAr: needsInternetArClip,
  needsInternetEn: needsInternetEnClip,
  praise0Ar: praise0ArClip,
  praise0En: praise0EnClip,
  praise1Ar: praise1ArClip,
  praise1En: praise1EnClip,
  praise2Ar: praise2ArClip,
  praise2En: praise2EnClip,
  praise3Ar: praise3ArClip,
  praise3En: praise3EnClip,
  incompleteAr: incompleteArClip,
  incompleteEn: incompleteEnClip,
  passedAr: passedArClip,
  passedEn: passedEnClip,
  practiseAr: practiseArClip,
  practiseEn: practiseEnClip,
  subjectCompleteAr: subjectCompleteArClip,
  subjectCompleteEn: subjectCompleteEnClip,
  listenToTextAr: listenToTextArClip,
  listenToTextEn: listenToTextEnClip,
  wellDoneAr: wellDoneArClip,
  wellDoneEn: wellDoneEnClip,
  classPositionAr: classPositionArClip,
  classPositionEn: classPositionEnClip,
  todayStartAr: todayStartArClip,
  todayStartEn: todayStartEnClip,
  todayNextAr: todayNextArClip,
  todayNextEn: todayNextEnClip,
  todayCompleteAr: todayCompleteArClip,
  todayCompleteEn: todayCompleteEnClip,
  chooseSubjectAr: chooseSubjectArClip,
  chooseSubjectEn: chooseSubjectEnClip,
  chooseLessonAr: chooseLessonArClip,
  chooseLessonEn: chooseLessonEnClip,
  reviewDueAr: reviewDueArClip,
  reviewDueEn: reviewDueEnClip,
  fieldAr: fieldArClip,
  fieldEn: fieldEnClip,
  arabicAr: arabicArClip,
  arabicEn: arabicEnClip,
  mathematicsAr: mathematicsArClip,
  mathematicsEn: mathematicsEnClip,
  englishAr: englishArClip,
  englishEn: englishEnClip,
  islamicAr: islamicArClip,
  islamicEn: islamicEnClip,
});
