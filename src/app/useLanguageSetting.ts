import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { selectLocale } from "../common/translations/selectLocale";
import { useSettings } from "../features/Settings/hooks/useSettings";
import { useServices } from "./services";

/** Keeps the translator's language equal to the setting. */
export function useLanguageSetting(): void {
  const { i18n } = useTranslation();
  const deviceLocales = useServices().getDeviceLocales();
  const locale = selectLocale(useSettings().language, deviceLocales);
  useLayoutEffect(() => {
    if (i18n.language !== locale) void i18n.changeLanguage(locale);
  }, [i18n, locale]);
}
