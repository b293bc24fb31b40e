// Generated from content/interface-phrases/games.yaml by npm run content:generate-audio.
import { registerPhraseClips } from '@/lib/audio/phrase-keys';
import catchLetterClip from './catchLetter.mp3';
import findFormClip from './findForm.mp3';
import chooseVowelClip from './chooseVowel.mp3';
import countClip from './count.mp3';
import chooseGreaterClip from './chooseGreater.mp3';
import chooseSmallerClip from './chooseSmaller.mp3';
import orderClip from './order.mp3';
import addClip from './add.mp3';
import lockedClip from './locked.mp3';
import floorCompleteClip from './floorComplete.mp3';
import towerCompleteClip from './towerComplete.mp3';

export const gamesClips = registerPhraseClips('games', {
  catchLetter: catchLetterClip,
  findForm: findFormClip,
  chooseVowel: chooseVowelClip,
  count: countClip,
  chooseGreater: chooseGreaterClip,
  chooseSmaller: chooseSmallerClip,
  order: orderClip,
  add: addClip,
  locked: lockedClip,
  floorComplete: floorCompleteClip,
  towerComplete: towerCompleteClip,
});
