import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "../../../common/components/Card";
import { SectionHeader } from "../../../common/components/SectionHeader";
import type { ProjectSummary } from "../../../domain/model/project";
import {
  APPEARANCES,
  type Language,
  LANGUAGES,
} from "../../../domain/model/settings";
import { useSettings, useSettingsUpdate } from "../hooks/useSettings";
import { ChoiceRow } from "./ChoiceRow";
import { RemoveProjectRow } from "./RemoveProjectRow";

// Never translated, so that users find their language from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  de: "Deutsch",
  fr: "Français",
};

export function GeneralSection({
  projects,
}: {
  projects: ProjectSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <>
      <SectionHeader title={t("settings.general")} />
      <CardList>
        <ChoiceRow
          icon="translate"
          title={t("settings.language.title")}
          values={["system", ...LANGUAGES] as const}
          selectedValue={settings.language}
          getLabel={(language) =>
            language === "system"
              ? t("settings.language.system")
              : LANGUAGE_NAMES[language]
          }
          onSelect={(language) => updateSettings({ language })}
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t("settings.appearance.title")}
          values={APPEARANCES}
          selectedValue={settings.appearance}
          getLabel={(appearance) => t(`settings.appearance.${appearance}`)}
          onSelect={(appearance) => updateSettings({ appearance })}
        />
        <RemoveProjectRow projects={projects} />
      </CardList>
    </>
  );
}
