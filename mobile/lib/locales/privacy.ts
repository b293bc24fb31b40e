export const privacy = {
  ar: {
    title: 'الخصوصية',
    stored: {
      title: 'ماذا نحفظ؟',
      text: 'اسم وليّ الأمر وبريده. أما كلمة المرور ورمز الأهل فنحفظ بصمتهما فقط.\nلكل طفل: اسمه الأول وصفّه ولقبه ورسمته، وإجاباته ونتائجه ودقائق دراسته، وملاحظات مهام البيت، والأخطاء التي أبلغ عنها.\nعند إنشاء الحساب نحفظ بصمة عنوان الشبكة ساعةً واحدة لمنع إساءة الاستخدام.',
    },
    shared: {
      title: 'من يراها؟',
      text: 'عائلتكم، والجهة التي تشغّل خادم سنبلة. لا ترى العائلات الأخرى إلا اللقب والرسمة ونقاط التحدّي.\nلا أدوات تتبّع في التطبيق، ولا يطلب الكاميرا ولا الموقع.',
    },
    device: {
      title: 'على هذا الجهاز',
      text: 'نسخة من الملفات والنتائج ليعمل التطبيق دون إنترنت. يمسحها تسجيل الخروج، وتبقى الدروس المنزّلة والنتائج التي لم تُرسَل بعد.',
    },
    deletion: {
      title: 'كيف تحذفونها؟',
      text: 'افتحوا «الأهل» ثم «إعدادات الحساب». اختاروا طفلاً ثم «حذف ملف الطفل»، أو اختاروا «حذف الحساب» لحذف كل شيء.\nتُحذف البيانات من الخادم فوراً، ومن أجهزتكم الأخرى حين تتصل بالإنترنت. تبقى في النسخ الاحتياطية الأقدم حتى تحذفها الجهة المشغّلة.',
    },
  },
  en: {
    title: 'Privacy',
    stored: {
      title: 'What we store',
      text: 'The parent’s name and email. Of the password and the PIN, only a fingerprint.\nFor each child: first name, grade, nickname and avatar; answers, results and minutes of study; home task notes and reported mistakes.\nAt sign-up, a fingerprint of your network address, for one hour, to stop abuse.',
    },
    shared: {
      title: 'Who sees it',
      text: 'Your family, and whoever runs this Sunbula server. Other families see only the nickname, avatar and challenge points.\nThe app has no trackers, and never asks for the camera or your location.',
    },
    device: {
      title: 'On this device',
      text: 'A copy of profiles and results, so that the app works offline. Signing out clears it, except downloaded lessons and results that are not sent yet.',
    },
    deletion: {
      title: 'How to delete it',
      text: 'Open Parent, then Account settings. Choose a child and Delete child, or Delete account to remove everything.\nThe data leaves the server at once, and your other devices when they are next online. Older backups hold it until the operator deletes them.',
    },
  },
};
