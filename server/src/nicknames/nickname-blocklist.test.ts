import { expect, test } from 'vitest';
import { isNicknameBlocked } from './nickname-blocklist';

const BLOCKED =
  'Shit,sh1t,big_ass,BigAss,ass99,f.u.c.k,xfuckx,ｓｅｘ,شرموطة,شَرْمُـوطه,الحمار,حمار٧,قحبه,س ك س,غبية,حماره,ياحمار,حماااار,fuuuck,shít,کسمک,' +
  'sexyboy,s3xy,$exyGirl,ѕех,shithead,a55hole,b1tch,fvck,phuck,n1gga,p0rn,stupidboy,ابن الكلب,يا كلب,كس امك,قحبةكبيرة,' +
  'kos omak,kuss ummak,ks omk,sharmou6a,shrmota,manyook,5ara,ya 7mar,3ars,zebbi,ayre feek,teezak,ibn el kalb';
const ALLOWED =
  'Hassan,Classic Star,Assad,Essex,Peacock,Titan,Xx Hero xX,Goooal,الكلب الوفي,ياسمين,فرج الله,الحصان السريع,الثعلب,شجرة زيتون,كسلان,مصطفى,خولة,زبدة,مكسرات,لبوة شجاعة,الكرة,' +
  'Manal,Bassam,Scunthorpe,Cucumber,Cumin,Analyst,Cockpit,Shiitake,Assassin,Kosmos,Kosmik,Zebra,Nigeria,Arsenal,Fairy,Busy Bee 455,Star717';

test.each(BLOCKED.split(','))('blocks %s', (nickname) => expect(isNicknameBlocked(nickname)).toBe(true));
test.each(ALLOWED.split(','))('allows %s', (nickname) => expect(isNicknameBlocked(nickname)).toBe(false));
