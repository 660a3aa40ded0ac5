import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

/** Each `strings.ts` adds its namespace here, which types its keys and their values. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Namespaces {}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Namespaces;
  }
}

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  initAsync: false,
  interpolation: {escapeValue: false},
});

/** Returns the name to pass to `useTranslation`, so that using a namespace also loads it. */
export function registerStrings<Name extends keyof Namespaces>(
  name: Name,
  strings: Namespaces[Name],
): Name {
  i18n.addResourceBundle('en', name, strings);
  return name;
}
