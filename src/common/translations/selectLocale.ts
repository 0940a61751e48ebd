import type { Language, Settings } from "../../domain/model/settings";

const LANGUAGES: Language[] = ["en", "es", "de", "fr"];

/** Prefers the device's own tag, so that "en-GB" keeps British dates. */
export function selectLocale(
  setting: Settings["language"],
  deviceLocales: string[],
): string {
  const languages = setting === "system" ? LANGUAGES : [setting];
  const deviceLocale = deviceLocales.find((locale) =>
    languages.some((language) => locale.split("-")[0] === language),
  );
  return deviceLocale ?? (setting === "system" ? "en" : setting);
}
