// Generated from content/interface-phrases/player.yaml by npm run content:generate-audio.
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

export const playerClips = {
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
};
