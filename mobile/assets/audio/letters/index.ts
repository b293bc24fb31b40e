// Generated from content/interface-phrases/letters.yaml by npm run content:generate-audio.
import { registerPhraseClips } from '@/lib/audio/phrase-keys';
import alifNameClip from './alifName.mp3';
import alifFathaClip from './alifFatha.mp3';
import alifDammaClip from './alifDamma.mp3';
import alifKasraClip from './alifKasra.mp3';
import alifLongFathaClip from './alifLongFatha.mp3';
import alifLongDammaClip from './alifLongDamma.mp3';
import alifLongKasraClip from './alifLongKasra.mp3';
import baaNameClip from './baaName.mp3';
import baaFathaClip from './baaFatha.mp3';
import baaDammaClip from './baaDamma.mp3';
import baaKasraClip from './baaKasra.mp3';
import baaLongFathaClip from './baaLongFatha.mp3';
import baaLongDammaClip from './baaLongDamma.mp3';
import baaLongKasraClip from './baaLongKasra.mp3';
import taaNameClip from './taaName.mp3';
import taaFathaClip from './taaFatha.mp3';
import taaDammaClip from './taaDamma.mp3';
import taaKasraClip from './taaKasra.mp3';
import taaLongFathaClip from './taaLongFatha.mp3';
import taaLongDammaClip from './taaLongDamma.mp3';
import taaLongKasraClip from './taaLongKasra.mp3';
import thaaNameClip from './thaaName.mp3';
import thaaFathaClip from './thaaFatha.mp3';
import thaaDammaClip from './thaaDamma.mp3';
import thaaKasraClip from './thaaKasra.mp3';
import thaaLongFathaClip from './thaaLongFatha.mp3';
import thaaLongDammaClip from './thaaLongDamma.mp3';
import thaaLongKasraClip from './thaaLongKasra.mp3';
import jeemNameClip from './jeemName.mp3';
import jeemFathaClip from './jeemFatha.mp3';
import jeemDammaClip from './jeemDamma.mp3';
import jeemKasraClip from './jeemKasra.mp3';
import jeemLongFathaClip from './jeemLongFatha.mp3';
import jeemLongDammaClip from './jeemLongDamma.mp3';
import jeemLongKasraClip from './jeemLongKasra.mp3';
import hhaaNameClip from './hhaaName.mp3';
import hhaaFathaClip from './hhaaFatha.mp3';
import hhaaDammaClip from './hhaaDamma.mp3';
import hhaaKasraClip from './hhaaKasra.mp3';
import hhaaLongFathaClip from './hhaaLongFatha.mp3';
import hhaaLongDammaClip from './hhaaLongDamma.mp3';
import hhaaLongKasraClip from './hhaaLongKasra.mp3';
import khaaNameClip from './khaaName.mp3';
import khaaFathaClip from './khaaFatha.mp3';
import khaaDammaClip from './khaaDamma.mp3';
import khaaKasraClip from './khaaKasra.mp3';
import khaaLongFathaClip from './khaaLongFatha.mp3';
import khaaLongDammaClip from './khaaLongDamma.mp3';
import khaaLongKasraClip from './khaaLongKasra.mp3';
import daalNameClip from './daalName.mp3';
import daalFathaClip from './daalFatha.mp3';
import daalDammaClip from './daalDamma.mp3';
import daalKasraClip from './daalKasra.mp3';
import daalLongFathaClip from './daalLongFatha.mp3';
import daalLongDammaClip from './daalLongDamma.mp3';
import daalLongKasraClip from './daalLongKasra.mp3';
import dhaalNameClip from './dhaalName.mp3';
import dhaalFathaClip from './dhaalFatha.mp3';
import dhaalDammaClip from './dhaalDamma.mp3';
import dhaalKasraClip from './dhaalKasra.mp3';
import dhaalLongFathaClip from './dhaalLongFatha.mp3';
import dhaalLongDammaClip from './dhaalLongDamma.mp3';
import dhaalLongKasraClip from './dhaalLongKasra.mp3';
import raaNameClip from './raaName.mp3';
import raaFathaClip from './raaFatha.mp3';
import raaDammaClip from './raaDamma.mp3';
import raaKasraClip from './raaKasra.mp3';
import raaLongFathaClip from './raaLongFatha.mp3';
import raaLongDammaClip from './raaLongDamma.mp3';
import raaLongKasraClip from './raaLongKasra.mp3';
import zaayNameClip from './zaayName.mp3';
import zaayFathaClip from './zaayFatha.mp3';
import zaayDammaClip from './zaayDamma.mp3';
import zaayKasraClip from './zaayKasra.mp3';
import zaayLongFathaClip from './zaayLongFatha.mp3';
import zaayLongDammaClip from './zaayLongDamma.mp3';
import zaayLongKasraClip from './zaayLongKasra.mp3';
import seenNameClip from './seenName.mp3';
import seenFathaClip from './seenFatha.mp3';
import seenDammaClip from './seenDamma.mp3';
import seenKasraClip from './seenKasra.mp3';
import seenLongFathaClip from './seenLongFatha.mp3';
import seenLongDammaClip from './seenLongDamma.mp3';
import seenLongKasraClip from './seenLongKasra.mp3';
import sheenNameClip from './sheenName.mp3';
import sheenFathaClip from './sheenFatha.mp3';
import sheenDammaClip from './sheenDamma.mp3';
import sheenKasraClip from './sheenKasra.mp3';
import sheenLongFathaClip from './sheenLongFatha.mp3';
import sheenLongDammaClip from './sheenLongDamma.mp3';
import sheenLongKasraClip from './sheenLongKasra.mp3';
import saadNameClip from './saadName.mp3';
import saadFathaClip from './saadFatha.mp3';
import saadDammaClip from './saadDamma.mp3';
import saadKasraClip from './saadKasra.mp3';
import saadLongFathaClip from './saadLongFatha.mp3';
import saadLongDammaClip from './saadLongDamma.mp3';
import saadLongKasraClip from './saadLongKasra.mp3';
import daadNameClip from './daadName.mp3';
import daadFathaClip from './daadFatha.mp3';
import daadDammaClip from './daadDamma.mp3';
import daadKasraClip from './daadKasra.mp3';
import daadLongFathaClip from './daadLongFatha.mp3';
import daadLongDammaClip from './daadLongDamma.mp3';
import daadLongKasraClip from './daadLongKasra.mp3';
import ttaaNameClip from './ttaaName.mp3';
import ttaaFathaClip from './ttaaFatha.mp3';
import ttaaDammaClip from './ttaaDamma.mp3';
import ttaaKasraClip from './ttaaKasra.mp3';
import ttaaLongFathaClip from './ttaaLongFatha.mp3';
import ttaaLongDammaClip from './ttaaLongDamma.mp3';
import ttaaLongKasraClip from './ttaaLongKasra.mp3';
import zhaaNameClip from './zhaaName.mp3';
import zhaaFathaClip from './zhaaFatha.mp3';
import zhaaDammaClip from './zhaaDamma.mp3';
import zhaaKasraClip from './zhaaKasra.mp3';
import zhaaLongFathaClip from './zhaaLongFatha.mp3';
import zhaaLongDammaClip from './zhaaLongDamma.mp3';
import zhaaLongKasraClip from './zhaaLongKasra.mp3';
import aynNameClip from './aynName.mp3';
import aynFathaClip from './aynFatha.mp3';
import aynDammaClip from './aynDamma.mp3';
import aynKasraClip from './aynKasra.mp3';
import aynLongFathaClip from './aynLongFatha.mp3';
import aynLongDammaClip from './aynLongDamma.mp3';
import aynLongKasraClip from './aynLongKasra.mp3';
import ghaynNameClip from './ghaynName.mp3';
import ghaynFathaClip from './ghaynFatha.mp3';
import ghaynDammaClip from './ghaynDamma.mp3';
import ghaynKasraClip from './ghaynKasra.mp3';
import ghaynLongFathaClip from './ghaynLongFatha.mp3';
import ghaynLongDammaClip from './ghaynLongDamma.mp3';
import ghaynLongKasraClip from './ghaynLongKasra.mp3';
import faaNameClip from './faaName.mp3';
import faaFathaClip from './faaFatha.mp3';
import faaDammaClip from './faaDamma.mp3';
import faaKasraClip from './faaKasra.mp3';
import faaLongFathaClip from './faaLongFatha.mp3';
import faaLongDammaClip from './faaLongDamma.mp3';
import faaLongKasraClip from './faaLongKasra.mp3';
import qaafNameClip from './qaafName.mp3';
import qaafFathaClip from './qaafFatha.mp3';
import qaafDammaClip from './qaafDamma.mp3';
import qaafKasraClip from './qaafKasra.mp3';
import qaafLongFathaClip from './qaafLongFatha.mp3';
import qaafLongDammaClip from './qaafLongDamma.mp3';
import qaafLongKasraClip from './qaafLongKasra.mp3';
import kaafNameClip from './kaafName.mp3';
import kaafFathaClip from './kaafFatha.mp3';
import kaafDammaClip from './kaafDamma.mp3';
import kaafKasraClip from './kaafKasra.mp3';
import kaafLongFathaClip from './kaafLongFatha.mp3';
import kaafLongDammaClip from './kaafLongDamma.mp3';
import kaafLongKasraClip from './kaafLongKasra.mp3';
import laamNameClip from './laamName.mp3';
import laamFathaClip from './laamFatha.mp3';
import laamDammaClip from './laamDamma.mp3';
import laamKasraClip from './laamKasra.mp3';
import laamLongFathaClip from './laamLongFatha.mp3';
import laamLongDammaClip from './laamLongDamma.mp3';
import laamLongKasraClip from './laamLongKasra.mp3';
import meemNameClip from './meemName.mp3';
import meemFathaClip from './meemFatha.mp3';
import meemDammaClip from './meemDamma.mp3';
import meemKasraClip from './meemKasra.mp3';
import meemLongFathaClip from './meemLongFatha.mp3';
import meemLongDammaClip from './meemLongDamma.mp3';
import meemLongKasraClip from './meemLongKasra.mp3';
import noonNameClip from './noonName.mp3';
import noonFathaClip from './noonFatha.mp3';
import noonDammaClip from './noonDamma.mp3';
import noonKasraClip from './noonKasra.mp3';
import noonLongFathaClip from './noonLongFatha.mp3';
import noonLongDammaClip from './noonLongDamma.mp3';
import noonLongKasraClip from './noonLongKasra.mp3';
import haaNameClip from './haaName.mp3';
import haaFathaClip from './haaFatha.mp3';
import haaDammaClip from './haaDamma.mp3';
import haaKasraClip from './haaKasra.mp3';
import haaLongFathaClip from './haaLongFatha.mp3';
import haaLongDammaClip from './haaLongDamma.mp3';
import haaLongKasraClip from './haaLongKasra.mp3';
import waawNameClip from './waawName.mp3';
import waawFathaClip from './waawFatha.mp3';
import waawDammaClip from './waawDamma.mp3';
import waawKasraClip from './waawKasra.mp3';
import waawLongFathaClip from './waawLongFatha.mp3';
import waawLongDammaClip from './waawLongDamma.mp3';
import waawLongKasraClip from './waawLongKasra.mp3';
import yaaNameClip from './yaaName.mp3';
import yaaFathaClip from './yaaFatha.mp3';
import yaaDammaClip from './yaaDamma.mp3';
import yaaKasraClip from './yaaKasra.mp3';
import yaaLongFathaClip from './yaaLongFatha.mp3';
import yaaLongDammaClip from './yaaLongDamma.mp3';
import yaaLongKasraClip from './yaaLongKasra.mp3';

export const lettersClips = registerPhraseClips('letters', {
  alifName: alifNameClip,
  alifFatha: alifFathaClip,
  alifDamma: alifDammaClip,
  alifKasra: alifKasraClip,
  alifLongFatha: alifLongFathaClip,
  alifLongDamma: alifLongDammaClip,
  alifLongKasra: alifLongKasraClip,
  baaName: baaNameClip,
  baaFatha: baaFathaClip,
  baaDamma: baaDammaClip,
  baaKasra: baaKasraClip,
  baaLongFatha: baaLongFathaClip,
  baaLongDamma: baaLongDammaClip,
  baaLongKasra: baaLongKasraClip,
  taaName: taaNameClip,
  taaFatha: taaFathaClip,
  taaDamma: taaDammaClip,
  taaKasra: taaKasraClip,
  taaLongFatha: taaLongFathaClip,
  taaLongDamma: taaLongDammaClip,
  taaLongKasra: taaLongKasraClip,
  thaaName: thaaNameClip,
  thaaFatha: thaaFathaClip,
  thaaDamma: thaaDammaClip,
  thaaKasra: thaaKasraClip,
  thaaLongFatha: thaaLongFathaClip,
  thaaLongDamma: thaaLongDammaClip,
  thaaLongKasra: thaaLongKasraClip,
  jeemName: jeemNameClip,
  jeemFatha: jeemFathaClip,
  jeemDamma: jeemDammaClip,
  jeemKasra: jeemKasraClip,
  jeemLongFatha: jeemLongFathaClip,
  jeemLongDamma: jeemLongDammaClip,
  jeemLongKasra: jeemLongKasraClip,
  hhaaName: hhaaNameClip,
  hhaaFatha: hhaaFathaClip,
  hhaaDamma: hhaaDammaClip,
  hhaaKasra: hhaaKasraClip,
  hhaaLongFatha: hhaaLongFathaClip,
  hhaaLongDamma: hhaaLongDammaClip,
  hhaaLongKasra: hhaaLongKasraClip,
  khaaName: khaaNameClip,
  khaaFatha: khaaFathaClip,
  khaaDamma: khaaDammaClip,
  khaaKasra: khaaKasraClip,
  khaaLongFatha: khaaLongFathaClip,
  khaaLongDamma: khaaLongDammaClip,
  khaaLongKasra: khaaLongKasraClip,
  daalName: daalNameClip,
  daalFatha: daalFathaClip,
  daalDamma: daalDammaClip,
  daalKasra: daalKasraClip,
  daalLongFatha: daalLongFathaClip,
  daalLongDamma: daalLongDammaClip,
  daalLongKasra: daalLongKasraClip,
  dhaalName: dhaalNameClip,
  dhaalFatha: dhaalFathaClip,
  dhaalDamma: dhaalDammaClip,
  dhaalKasra: dhaalKasraClip,
  dhaalLongFatha: dhaalLongFathaClip,
  dhaalLongDamma: dhaalLongDammaClip,
  dhaalLongKasra: dhaalLongKasraClip,
  raaName: raaNameClip,
  raaFatha: raaFathaClip,
  raaDamma: raaDammaClip,
  raaKasra: raaKasraClip,
  raaLongFatha: raaLongFathaClip,
  raaLongDamma: raaLongDammaClip,
  raaLongKasra: raaLongKasraClip,
  zaayName: zaayNameClip,
  zaayFatha: zaayFathaClip,
  zaayDamma: zaayDammaClip,
  zaayKasra: zaayKasraClip,
  zaayLongFatha: zaayLongFathaClip,
  zaayLongDamma: zaayLongDammaClip,
  zaayLongKasra: zaayLongKasraClip,
  seenName: seenNameClip,
  seenFatha: seenFathaClip,
  seenDamma: seenDammaClip,
  seenKasra: seenKasraClip,
  seenLongFatha: seenLongFathaClip,
  seenLongDamma: seenLongDammaClip,
  seenLongKasra: seenLongKasraClip,
  sheenName: sheenNameClip,
  sheenFatha: sheenFathaClip,
  sheenDamma: sheenDammaClip,
  sheenKasra: sheenKasraClip,
  sheenLongFatha: sheenLongFathaClip,
  sheenLongDamma: sheenLongDammaClip,
  sheenLongKasra: sheenLongKasraClip,
  saadName: saadNameClip,
  saadFatha: saadFathaClip,
  saadDamma: saadDammaClip,
  saadKasra: saadKasraClip,
  saadLongFatha: saadLongFathaClip,
  saadLongDamma: saadLongDammaClip,
  saadLongKasra: saadLongKasraClip,
  daadName: daadNameClip,
  daadFatha: daadFathaClip,
  daadDamma: daadDammaClip,
  daadKasra: daadKasraClip,
  daadLongFatha: daadLongFathaClip,
  daadLongDamma: daadLongDammaClip,
  daadLongKasra: daadLongKasraClip,
  ttaaName: ttaaNameClip,
  ttaaFatha: ttaaFathaClip,
  ttaaDamma: ttaaDammaClip,
  ttaaKasra: ttaaKasraClip,
  ttaaLongFatha: ttaaLongFathaClip,
  ttaaLongDamma: ttaaLongDammaClip,
  ttaaLongKasra: ttaaLongKasraClip,
  zhaaName: zhaaNameClip,
  zhaaFatha: zhaaFathaClip,
  zhaaDamma: zhaaDammaClip,
  zhaaKasra: zhaaKasraClip,
  zhaaLongFatha: zhaaLongFathaClip,
  zhaaLongDamma: zhaaLongDammaClip,
  zhaaLongKasra: zhaaLongKasraClip,
  aynName: aynNameClip,
  aynFatha: aynFathaClip,
  aynDamma: aynDammaClip,
  aynKasra: aynKasraClip,
  aynLongFatha: aynLongFathaClip,
  aynLongDamma: aynLongDammaClip,
  aynLongKasra: aynLongKasraClip,
  ghaynName: ghaynNameClip,
  ghaynFatha: ghaynFathaClip,
  ghaynDamma: ghaynDammaClip,
  ghaynKasra: ghaynKasraClip,
  ghaynLongFatha: ghaynLongFathaClip,
  ghaynLongDamma: ghaynLongDammaClip,
  ghaynLongKasra: ghaynLongKasraClip,
  faaName: faaNameClip,
  faaFatha: faaFathaClip,
  faaDamma: faaDammaClip,
  faaKasra: faaKasraClip,
  faaLongFatha: faaLongFathaClip,
  faaLongDamma: faaLongDammaClip,
  faaLongKasra: faaLongKasraClip,
  qaafName: qaafNameClip,
  qaafFatha: qaafFathaClip,
  qaafDamma: qaafDammaClip,
  qaafKasra: qaafKasraClip,
  qaafLongFatha: qaafLongFathaClip,
  qaafLongDamma: qaafLongDammaClip,
  qaafLongKasra: qaafLongKasraClip,
  kaafName: kaafNameClip,
  kaafFatha: kaafFathaClip,
  kaafDamma: kaafDammaClip,
  kaafKasra: kaafKasraClip,
  kaafLongFatha: kaafLongFathaClip,
  kaafLongDamma: kaafLongDammaClip,
  kaafLongKasra: kaafLongKasraClip,
  laamName: laamNameClip,
  laamFatha: laamFathaClip,
  laamDamma: laamDammaClip,
  laamKasra: laamKasraClip,
  laamLongFatha: laamLongFathaClip,
  laamLongDamma: laamLongDammaClip,
  laamLongKasra: laamLongKasraClip,
  meemName: meemNameClip,
  meemFatha: meemFathaClip,
  meemDamma: meemDammaClip,
  meemKasra: meemKasraClip,
  meemLongFatha: meemLongFathaClip,
  meemLongDamma: meemLongDammaClip,
  meemLongKasra: meemLongKasraClip,
  noonName: noonNameClip,
  noonFatha: noonFathaClip,
  noonDamma: noonDammaClip,
  noonKasra: noonKasraClip,
  noonLongFatha: noonLongFathaClip,
  noonLongDamma: noonLongDammaClip,
  noonLongKasra: noonLongKasraClip,
  haaName: haaNameClip,
  haaFatha: haaFathaClip,
  haaDamma: haaDammaClip,
  haaKasra: haaKasraClip,
  haaLongFatha: haaLongFathaClip,
  haaLongDamma: haaLongDammaClip,
  haaLongKasra: haaLongKasraClip,
  waawName: waawNameClip,
  waawFatha: waawFathaClip,
  waawDamma: waawDammaClip,
  waawKasra: waawKasraClip,
  waawLongFatha: waawLongFathaClip,
  waawLongDamma: waawLongDammaClip,
  waawLongKasra: waawLongKasraClip,
  yaaName: yaaNameClip,
  yaaFatha: yaaFathaClip,
  yaaDamma: yaaDammaClip,
  yaaKasra: yaaKasraClip,
  yaaLongFatha: yaaLongFathaClip,
  yaaLongDamma: yaaLongDammaClip,
  yaaLongKasra: yaaLongKasraClip,
});
