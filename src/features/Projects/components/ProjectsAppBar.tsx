import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { IconButton } from "../../../common/components/IconButton";
import { Text } from "../../../common/components/Text";
import { useProGate } from "../../Upgrade/hooks/useProGate";

export function ProjectsAppBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requirePro = useProGate();
  return (
    <AppBar
      leading="none"
      title={
        <Text variant="figure" color="primary">
          {t("common.appName")}
        </Text>
      }
    >
      <IconButton
        icon="folder-zip-outline"
        accessibilityLabel={t("projects.batchExport")}
        onPress={() =>
          requirePro("batchExport", () => navigation.navigate("BatchExport"))
        }
      />
      <IconButton
        icon="cog-outline"
        accessibilityLabel={t("projects.settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    </AppBar>
  );
}
