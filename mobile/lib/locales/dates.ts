/** Lists start at January and Sunday. No date-fns locale has the Levantine month names. */
export const dates = {
  ar: {
    months: 'كانون الثاني,شباط,آذار,نيسان,أيار,حزيران,تموز,آب,أيلول,تشرين الأول,تشرين الثاني,كانون الأول',
    weekdays: {
      long: 'الأحد,الاثنين,الثلاثاء,الأربعاء,الخميس,الجمعة,السبت',
      short: 'أحد,اثنين,ثلاثاء,أربعاء,خميس,جمعة,سبت',
      narrow: 'ح,ن,ث,ر,خ,ج,س',
    },
    date: '{{day, digits}} {{month}}',
    dateWithYear: '{{day, digits}} {{month}} {{year, digits}}',
    dateTime: '{{weekday}} {{date}}، {{time, digits}}\u00A0{{period}}',
    am: 'صباحاً',
    pm: 'مساءً',
    minutes_zero: 'أقل من دقيقة',
    minutes_one: 'دقيقة واحدة',
    minutes_two: 'دقيقتان',
    minutes_few: '{{count, digits}} دقائق',
    minutes_many: '{{count, digits}} دقيقة',
    minutes_other: '{{count, digits}} دقيقة',
  },
  en: {
    months: 'January,February,March,April,May,June,July,August,September,October,November,December',
    weekdays: {
      long: 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday',
      short: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
      narrow: 'Su,Mo,Tu,We,Th,Fr,Sa',
    },
    date: '{{day, digits}} {{month}}',
    dateWithYear: '{{day, digits}} {{month}} {{year, digits}}',
    dateTime: '{{weekday}} {{date}}, {{time, digits}}\u00A0{{period}}',
    am: 'am',
    pm: 'pm',
    minutes_zero: 'Under a minute',
    minutes_one: '1 minute',
    minutes_other: '{{count, digits}} minutes',
  },
};
