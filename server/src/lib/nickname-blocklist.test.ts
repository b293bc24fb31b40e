import { expect, test } from 'vitest';
import { isNicknameBlocked } from './nickname-blocklist';

const BLOCKED =
  'Shit,sh1t,big_ass,BigAss,ass99,f.u.c.k,xfuckx,ｓｅｘ,شرموطة,شَرْمُـوطه,الحمار,حمار٧,قحبه,س ك س,غبية,حماره,ياحمار,حماااار,fuuuck,shít,کسمک';
const ALLOWED =
  'Hassan,Classic Star,Assad,Essex,Peacock,Titan,Xx Hero xX,Goooal,الكلب الوفي,ياسمين,فرج الله,الحصان السريع,الثعلب,شجرة زيتون,كسلان,مصطفى,خولة,زبدة,مكسرات,لبوة شجاعة,الكرة';

test.each(BLOCKED.split(','))('blocks %s', (nickname) => expect(isNicknameBlocked(nickname)).toBe(true));
test.each(ALLOWED.split(','))('allows %s', (nickname) => expect(isNicknameBlocked(nickname)).toBe(false));
