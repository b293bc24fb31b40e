import { playerClips } from '@/assets/audio/player';
import { i18n } from '@/lib/i18n';

export type Phrase = keyof {
  [Key in keyof typeof playerClips as Key extends `${infer Name}Ar` ? Name : never]: true;
};

/** The bundled clip of an interface phrase, in the interface language. */
export function getPhraseClip(phrase: Phrase): number {
  return playerClips[`${phrase}${i18n.language === 'en' ? 'En' : 'Ar'}`];
}
