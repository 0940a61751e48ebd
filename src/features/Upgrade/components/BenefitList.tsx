import sortBy from "lodash/sortBy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { UpgradeReason } from "../../../app/routes";
import { CardList } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { spacing } from "../../../common/theme/tokens";

const BENEFITS = [
  { key: "projectLimit", icon: "infinity" },
  { key: "memory", icon: "lightbulb-on-outline" },
  { key: "batchExport", icon: "folder-zip-outline" },
] as const;

interface Props {
  /** Its benefit is listed first. */
  reason: UpgradeReason;
  isOwned: boolean;
}

export function BenefitList({ reason, isOwned }: Props): ReactElement {
  const { t } = useTranslation();
  const checkMark = (
    <View style={styles.checkMark}>
      <Icon name="check-circle" color="success" />
    </View>
  );
  return (
    <CardList>
      {sortBy(BENEFITS, ({ key }) => key !== reason).map(({ key, icon }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`upgrade.benefits.${key}.title`)}
          subtitle={t(`upgrade.benefits.${key}.description`)}
          trailing={isOwned && checkMark}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  checkMark: { paddingHorizontal: spacing.sm },
});
