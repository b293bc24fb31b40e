export const speech = {
  ar: {
    readAloud: 'اقرأ لي',
    stop: 'إيقاف',
    explanation: 'الشرح',
    recitation: 'التلاوة',
    repeat: 'تكرار التلاوة',
    recitationFailed: 'تعذّر تشغيل التلاوة. حاول مرة أخرى.',
  },
  en: {
    readAloud: 'Read aloud',
    stop: 'Stop',
    explanation: 'Explanation',
    recitation: 'Recitation',
    repeat: 'Repeat the recitation',
    recitationFailed: 'The recitation could not play. Try again.',
  },
};
