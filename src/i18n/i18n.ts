import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { es } from './locales/es';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, tr: { translation: tr } },
  lng: 'en',
  fallbackLng: 'en',
  // Background tasks translate before any timer can fire.
  initAsync: false,
  // React Native draws text, not HTML.
  interpolation: { escapeValue: false },
});
