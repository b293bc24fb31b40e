import { AVATAR_IDS } from '@sunbula/core';

/** In the order of `AVATAR_IDS`. */
const AVATAR_NAMES = [
  'rabbit',
  'lion',
  'cat',
  'panda',
  'fox',
  'owl',
  'butterfly',
  'dolphin',
  'horse',
  'bee',
  'turtle',
  'chick',
  'hedgehog',
  'dove',
  'penguin',
  'camel',
  'deer',
  'elephant',
  'giraffe',
  'whale',
  'tiger',
  'peacock',
  'eagle',
  'unicorn',
] as const;

export function getAvatarName(avatarId: string): (typeof AVATAR_NAMES)[number] {
  return AVATAR_NAMES[AVATAR_IDS.indexOf(avatarId)] ?? AVATAR_NAMES[0];
}
