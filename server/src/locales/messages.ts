import type { Language } from '@sunbula/core';

interface Messages {
  resetSubject: string;
  formatResetText(code: string, lifetimeMinutes: number): string;
  formatRecommendation(lessonTitle: string): string;
}

/** The texts that the server writes for parents. */
export const MESSAGES: Record<Language, Messages> = {
  ar: {
    resetSubject: 'رمز تغيير كلمة المرور في سنبلة',
    formatResetText: (code, lifetimeMinutes) =>
      [
        'هذا رمز تغيير كلمة المرور لحسابكم في سنبلة:',
        code,
        `اكتبوه في التطبيق خلال ${lifetimeMinutes} دقيقة. إن لم تطلبوه فتجاهلوا هذه الرسالة، وستبقى كلمة المرور كما هي.`,
      ].join('\n\n'),
    formatRecommendation: (lessonTitle) => `تدرّبوا معاً على درس «${lessonTitle}»`,
  },
  en: {
    resetSubject: 'Your Sunbula password reset code',
    formatResetText: (code, lifetimeMinutes) =>
      [
        'Here is the code to reset your Sunbula password:',
        code,
        `Enter it in the app within ${lifetimeMinutes} minutes. If you did not ask for it, ignore this message and your password stays the same.`,
      ].join('\n\n'),
    formatRecommendation: (lessonTitle) => `Practise the lesson “${lessonTitle}” together`,
  },
};
