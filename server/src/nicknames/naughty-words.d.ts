declare module 'naughty-words' {
  const wordsByLanguage: Record<'ar' | 'en', string[]>;
  export default wordsByLanguage;
}
