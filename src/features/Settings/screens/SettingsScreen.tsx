import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import { AppBar } from "../../../common/components/AppBar";
import { Screen } from "../../../common/components/Screen";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { Text } from "../../../common/components/Text";
import { QueryContent } from "../../Projects/components/QueryContent";
import { useProjects } from "../../Projects/hooks/useProjects";
import { GeneralSection } from "../components/GeneralSection";
import { MemorySection } from "../components/MemorySection";
import { PrivacySection } from "../components/PrivacySection";
import { PurchaseSection } from "../components/PurchaseSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const projectsQuery = useProjects();
  return (
    <Screen header={<AppBar title={t("settings.title")} />}>
      <QueryContent query={projectsQuery}>
        {(projects) => (
          <ScrollContent>
            <MemorySection />
            <GeneralSection projects={projects} />
            <PurchaseSection />
            <PrivacySection />
            <Text variant="detail" color="secondary" align="center">
              {t("settings.version", { version: appVersion })}
            </Text>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
