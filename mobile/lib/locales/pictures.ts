export const pictures = {
  ar: {
    unavailable: 'تعذّر عرض الصورة',
    previousStage: 'الخطوة السابقة في الرسم',
    nextStage: 'الخطوة التالية في الرسم',
    restartStages: 'أعد الرسم من البداية',
    stagePosition: 'الخطوة {{position, digits}} من {{total, digits}}',
  },
  en: {
    unavailable: 'The picture cannot be shown',
    previousStage: 'Previous step of the picture',
    nextStage: 'Next step of the picture',
    restartStages: 'Start the picture again',
    stagePosition: 'Step {{position, digits}} of {{total, digits}}',
  },
};
