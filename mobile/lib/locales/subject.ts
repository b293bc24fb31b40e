export const subject = {
  ar: {
    search: 'ابحث برقم الصفحة أو باسم الدرس',
    searchPlaceholder: 'صفحة أو درس',
    clearSearch: 'مسح البحث',
    noMatches: 'لم نجد هذا الدرس. جرّب رقم الصفحة في كتابك، أو كلمة من اسم الدرس.',
    page: 'ص {{value, digits}}',
    currentLesson: 'إلى درسي',
    testScope: 'في الدروس المفتوحة',
    testScore: 'آخر نتيجة: {{value, digits}}٪',
  },
  en: {
    search: 'Search by page number or lesson title',
    searchPlaceholder: 'Page or title',
    clearSearch: 'Clear the search',
    noMatches: 'No lesson found. Try the page number in your book, or one word of the title.',
    page: 'p. {{value, digits}}',
    currentLesson: 'Go to my lesson',
    testScope: 'On your open lessons',
    testScore: 'Last score: {{value, digits}}%',
  },
};
