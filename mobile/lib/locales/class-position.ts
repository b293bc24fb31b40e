export const classPosition = {
  ar: {
    title: 'أين وصل الصف؟',
    explanation:
      'اختاروا في كل مادة الدرس الذي وصل إليه الصف في المدرسة، فيُفتح هو وما قبله. يمكنكم تغييره لاحقاً.',
    here: 'صفّنا هنا',
    lockedMessage: 'يُفتح هذا الدرس بعد الدرس السابق.',
    lockedQuestion: 'هل وصل صفّك إليه في المدرسة؟',
    confirmMessage: 'للأهل: هل وصل صفّ {{name}} إلى هذا الدرس؟ سيُفتح هو وكل ما قبله.',
    confirm: 'نعم، وصل الصف إلى هنا',
    notSet: 'لم يُحدَّد بعد',
    clear: 'إزالة العلامة',
    skip: 'ليس الآن',
    done: 'تم',
  },
  en: {
    title: 'Where is the class?',
    explanation:
      'In each subject, choose the lesson that the class has reached at school. It opens, with all before it. You can change it later.',
    here: 'Our class is here',
    lockedMessage: 'This lesson opens after the previous one.',
    lockedQuestion: 'Has your class reached it at school?',
    confirmMessage:
      'For a parent: has {{name}}’s class reached this lesson? It will open, with all lessons before it.',
    confirm: 'Yes, the class is here',
    notSet: 'Not set',
    clear: 'Clear the mark',
    skip: 'Skip for now',
    done: 'Done',
  },
};
