import complete from './complete.mp3';
import correct from './correct.mp3';
import incorrect from './incorrect.mp3';

export const effectsClips = { complete, correct, incorrect };
