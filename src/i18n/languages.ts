export const LANGUAGES = ['en', 'tr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that a driver can find their own from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', tr: 'Türkçe', es: 'Español' };

/** Returns the first supported language of `languageCodes`, or English. */
export function chooseLanguage(languageCodes: (string | null)[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}
