import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardList } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { SectionHeader } from "../../../common/components/SectionHeader";
import { spacing } from "../../../common/theme/tokens";
import { useEntitlement } from "../../Upgrade/hooks/useEntitlement";
import { useProGate } from "../../Upgrade/hooks/useProGate";
import { useSettings, useSettingsUpdate } from "../hooks/useSettings";
import { ClearMemoryDialog } from "./ClearMemoryDialog";
import { MemoryWeights } from "./MemoryWeights";

// Lines the weights up with the row's text, past its icon tile.
const WEIGHTS_INDENT = 68;

export function MemorySection(): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useEntitlement();
  const { isMemoryEnabled } = useSettings();
  const requirePro = useProGate();
  const updateSettings = useSettingsUpdate();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const isActive = isPro && isMemoryEnabled;
  const ownerStatus = isActive ? "on" : "off";

  function toggleMemory(): void {
    requirePro("memory", () => updateSettings({ isMemoryEnabled: !isActive }));
  }

  return (
    <>
      <SectionHeader title={t("settings.memory.section")} />
      <CardList>
        <View>
          <ListRow
            leading={<IconTile icon="lightbulb-on-outline" />}
            title={t("settings.memory.title")}
            subtitle={t(`settings.memory.${isPro ? ownerStatus : "locked"}`)}
            selection={{ role: "switch", isChecked: isActive }}
            onPress={toggleMemory}
          />
          {isActive && (
            <View style={styles.weights}>
              <MemoryWeights />
            </View>
          )}
        </View>
        <ListRow
          leading={<IconTile icon="eraser" tone="neutral" />}
          title={t("settings.clearMemory.title")}
          subtitle={t("settings.clearMemory.hint")}
          isDisabled={!isPro}
          onPress={() => setIsConfirmingClear(true)}
        />
      </CardList>
      {isConfirmingClear && (
        <ClearMemoryDialog onDismiss={() => setIsConfirmingClear(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weights: {
    paddingLeft: WEIGHTS_INDENT,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
