/** Words that espeak-ng misreads, in Kokoro's symbols: A is /eɪ/, I is /aɪ/ and O is /oʊ/. */
const PRONUNCIATIONS = new Map(
  Object.entries({
    amal: 'ˈæmæl',
    anas: 'ˈænæs',
    basel: 'bˈɑsɪl',
    battir: 'bætˈɪɹ',
    birzeit: 'bɪɹzˈAt',
    dalia: 'dˈɑliə',
    dana: 'dˈɑnə',
    huda: 'hˈudə',
    jenin: 'ʤənˈin',
    mais: 'mˈAs',
    mishmish: 'mˈɪʃmɪʃ',
    nabil: 'nəbˈil',
    ramallah: 'ɹəmˈɑlə',
    sara: 'sˈɑɹə',
    tulkarm: 'tulkˈɑɹm',
    yousef: 'jˈusɛf',
    // Primary English has these homographs as verbs.
    live: 'lˈɪv',
    lives: 'lˈɪvz',
    use: 'jˈuz',
  }),
);

export function findPronunciation(word: string): string | undefined {
  return PRONUNCIATIONS.get(word.toLowerCase());
}
