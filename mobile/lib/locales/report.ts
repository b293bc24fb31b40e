export const report = {
  ar: {
    title: 'أبلِغ عن خطأ',
    reasons: {
      answer: 'الإجابة أو الحلّ خطأ',
      text: 'النصّ خطأ أو غير واضح',
      audio: 'الصوت أو النطق خطأ',
      picture: 'الصورة خطأ أو لا تظهر',
      textbook: 'يخالف الكتاب المدرسي',
    },
    thanks: 'شكراً لك! حفظنا بلاغك، وسيصل إلى من يراجع الدروس.',
  },
  en: {
    title: 'Report a mistake',
    reasons: {
      answer: 'The answer is wrong',
      text: 'The text is wrong or unclear',
      audio: 'The sound is wrong',
      picture: 'The picture is wrong or missing',
      textbook: 'It differs from the school book',
    },
    thanks: 'Thank you! Your report is saved and will reach the lesson editors.',
  },
};
