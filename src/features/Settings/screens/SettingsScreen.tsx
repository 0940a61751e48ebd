import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import { AppBar } from "../../../common/components/AppBar";
import { Screen } from "../../../common/components/Screen";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { Text } from "../../../common/components/Text";
import { QueryContent } from "../../Projects/components/QueryContent";
import { GeneralSection } from "../components/GeneralSection";
import { MemorySection } from "../components/MemorySection";
import { PrivacySection } from "../components/PrivacySection";
import { PurchaseSection } from "../components/PurchaseSection";
import { useSettingsQuery } from "../hooks/useSettings";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const settingsQuery = useSettingsQuery();
  return (
    <Screen header={<AppBar title={t("settings.title")} />}>
      <QueryContent query={settingsQuery}>
        {() => (
          <ScrollContent>
            <MemorySection />
            <GeneralSection />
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
