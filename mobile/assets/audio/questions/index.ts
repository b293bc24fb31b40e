// Generated from content/interface-phrases/questions.yaml by npm run content:generate-audio.
import { registerPhraseClips } from '@/lib/audio/phrase-keys';
import matchArClip from './matchAr.mp3';
import matchEnClip from './matchEn.mp3';
import orderArClip from './orderAr.mp3';
import orderEnClip from './orderEn.mp3';
import sortArClip from './sortAr.mp3';
import sortEnClip from './sortEn.mp3';
import labelArClip from './labelAr.mp3';
import labelEnClip from './labelEn.mp3';
import fillArClip from './fillAr.mp3';
import fillEnClip from './fillEn.mp3';
import tapOneArClip from './tapOneAr.mp3';
import tapOneEnClip from './tapOneEn.mp3';
import tapAllArClip from './tapAllAr.mp3';
import tapAllEnClip from './tapAllEn.mp3';
import columnsArClip from './columnsAr.mp3';
import columnsEnClip from './columnsEn.mp3';
import writeAloneArClip from './writeAloneAr.mp3';
import writeAloneEnClip from './writeAloneEn.mp3';
import traceArClip from './traceAr.mp3';
import traceEnClip from './traceEn.mp3';
import missingTargetsArClip from './missingTargetsAr.mp3';
import missingTargetsEnClip from './missingTargetsEn.mp3';
import incorrectSumArClip from './incorrectSumAr.mp3';
import incorrectSumEnClip from './incorrectSumEn.mp3';
import incorrectDifferenceArClip from './incorrectDifferenceAr.mp3';
import incorrectDifferenceEnClip from './incorrectDifferenceEn.mp3';
import forgottenCarryArClip from './forgottenCarryAr.mp3';
import forgottenCarryEnClip from './forgottenCarryEn.mp3';
import unneededCarryArClip from './unneededCarryAr.mp3';
import unneededCarryEnClip from './unneededCarryEn.mp3';
import swappedCarryArClip from './swappedCarryAr.mp3';
import swappedCarryEnClip from './swappedCarryEn.mp3';
import forgottenBorrowArClip from './forgottenBorrowAr.mp3';
import forgottenBorrowEnClip from './forgottenBorrowEn.mp3';
import forgottenDecrementArClip from './forgottenDecrementAr.mp3';
import forgottenDecrementEnClip from './forgottenDecrementEn.mp3';
import additionInsteadArClip from './additionInsteadAr.mp3';
import additionInsteadEnClip from './additionInsteadEn.mp3';
import reversedDigitsArClip from './reversedDigitsAr.mp3';
import reversedDigitsEnClip from './reversedDigitsEn.mp3';
import strokeShapeArClip from './strokeShapeAr.mp3';
import strokeShapeEnClip from './strokeShapeEn.mp3';
import strokeStartArClip from './strokeStartAr.mp3';
import strokeStartEnClip from './strokeStartEn.mp3';
import strokeDirectionArClip from './strokeDirectionAr.mp3';
import strokeDirectionEnClip from './strokeDirectionEn.mp3';
import strokeOrderArClip from './strokeOrderAr.mp3';
import strokeOrderEnClip from './strokeOrderEn.mp3';
import unfinishedStrokeArClip from './unfinishedStrokeAr.mp3';
import unfinishedStrokeEnClip from './unfinishedStrokeEn.mp3';
import missingDotsArClip from './missingDotsAr.mp3';
import missingDotsEnClip from './missingDotsEn.mp3';
import extraDotsArClip from './extraDotsAr.mp3';
import extraDotsEnClip from './extraDotsEn.mp3';
import misplacedDotsArClip from './misplacedDotsAr.mp3';
import misplacedDotsEnClip from './misplacedDotsEn.mp3';
import dotsFirstArClip from './dotsFirstAr.mp3';
import dotsFirstEnClip from './dotsFirstEn.mp3';

export const questionsClips = registerPhraseClips('questions', {
  matchAr: matchArClip,
  matchEn: matchEnClip,
  orderAr: orderArClip,
  orderEn: orderEnClip,
  sortAr: sortArClip,
  sortEn: sortEnClip,
  labelAr: labelArClip,
  labelEn: labelEnClip,
  fillAr: fillArClip,
  fillEn: fillEnClip,
  tapOneAr: tapOneArClip,
  tapOneEn: tapOneEnClip,
  tapAllAr: tapAllArClip,
  tapAllEn: tapAllEnClip,
  columnsAr: columnsArClip,
  columnsEn: columnsEnClip,
  writeAloneAr: writeAloneArClip,
  writeAloneEn: writeAloneEnClip,
  traceAr: traceArClip,
  traceEn: traceEnClip,
  missingTargetsAr: missingTargetsArClip,
  missingTargetsEn: missingTargetsEnClip,
  incorrectSumAr: incorrectSumArClip,
  incorrectSumEn: incorrectSumEnClip,
  incorrectDifferenceAr: incorrectDifferenceArClip,
  incorrectDifferenceEn: incorrectDifferenceEnClip,
  forgottenCarryAr: forgottenCarryArClip,
  forgottenCarryEn: forgottenCarryEnClip,
  unneededCarryAr: unneededCarryArClip,
  unneededCarryEn: unneededCarryEnClip,
  swappedCarryAr: swappedCarryArClip,
  swappedCarryEn: swappedCarryEnClip,
  forgottenBorrowAr: forgottenBorrowArClip,
  forgottenBorrowEn: forgottenBorrowEnClip,
  forgottenDecrementAr: forgottenDecrementArClip,
  forgottenDecrementEn: forgottenDecrementEnClip,
  additionInsteadAr: additionInsteadArClip,
  additionInsteadEn: additionInsteadEnClip,
  reversedDigitsAr: reversedDigitsArClip,
  reversedDigitsEn: reversedDigitsEnClip,
  strokeShapeAr: strokeShapeArClip,
  strokeShapeEn: strokeShapeEnClip,
  strokeStartAr: strokeStartArClip,
  strokeStartEn: strokeStartEnClip,
  strokeDirectionAr: strokeDirectionArClip,
  strokeDirectionEn: strokeDirectionEnClip,
  strokeOrderAr: strokeOrderArClip,
  strokeOrderEn: strokeOrderEnClip,
  unfinishedStrokeAr: unfinishedStrokeArClip,
  unfinishedStrokeEn: unfinishedStrokeEnClip,
  missingDotsAr: missingDotsArClip,
  missingDotsEn: missingDotsEnClip,
  extraDotsAr: extraDotsArClip,
  extraDotsEn: extraDotsEnClip,
  misplacedDotsAr: misplacedDotsArClip,
  misplacedDotsEn: misplacedDotsEnClip,
  dotsFirstAr: dotsFirstArClip,
  dotsFirstEn: dotsFirstEnClip,
});
