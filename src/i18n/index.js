// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import english from './english'
import french from './french'

export * from './cuePhrases'
export * from './phrases'

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français' }

const i18n = createInstance()

i18n.use(initReactI18next).init({
  resources: { en: { translation: english }, fr: { translation: french } },
  lng: 'en',
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
})

/** The language for a setting, where 'system' means the first of the device's that is supported. */
export function resolveLanguage(setting, deviceLocales) {
  const preferredCodes = [setting, ...deviceLocales.map(({ languageCode }) => languageCode)]
  return preferredCodes.find((code) => code in LANGUAGE_NAMES) ?? 'en'
}

export default i18n
