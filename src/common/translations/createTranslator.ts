import { createInstance, type i18n } from "i18next";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";

/** `locale` is a BCP 47 tag. Its region affects only numbers and dates. */
export function createTranslator(locale: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    fallbackLng: "en",
    initAsync: false,
    resources: {
      en: { translation: en },
      es: { translation: es },
      de: { translation: de },
      fr: { translation: fr },
    },
    // Escaping is for HTML, and would garble "&" in file names.
    interpolation: { escapeValue: false },
  });
  return translator;
}
