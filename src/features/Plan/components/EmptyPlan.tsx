import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../../app/routes";
import { CardSegment } from "../../../common/components/Card";
import { FileTypeTile } from "../../../common/components/FileTypeTile";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import { spacing } from "../../../common/theme/tokens";
import type { Family } from "../../../domain/model/family";
import type { CleanupPlan } from "../../../domain/model/plan";
import { useFamilies } from "../../Families/hooks/familyQueries";

function isKeptWhole(family: Family): boolean {
  const { memberCount, pendingFileCount, reviewFileCount } = family;
  return memberCount > 1 && pendingFileCount === 0 && reviewFileCount === 0;
}

/** A plan without moves, with links to the families that were kept whole. */
export function EmptyPlan({ plan }: { plan: CleanupPlan }): ReactElement {
  const { projectId, keptWholeFamilyCount } = plan;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allFamilies = useFamilies(projectId).data;
  const families = useMemo(
    () => allFamilies?.filter(isKeptWhole) ?? [],
    [allFamilies],
  );
  useAnnouncement(t("plan.empty.title"));

  const message = (
    <StateMessage
      artwork={<IconTile isHero icon="check-all" tone="success" />}
      title={t("plan.empty.title")}
      message={
        keptWholeFamilyCount > 0
          ? t("plan.empty.keptWhole", { count: keptWholeFamilyCount })
          : t("plan.empty.message")
      }
    />
  );
  if (keptWholeFamilyCount === 0) {
    return <ScrollContent isCentered>{message}</ScrollContent>;
  }
  return (
    <FlashList
      data={families}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={message}
      renderItem={({ item: family, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === families.length - 1}
        >
          <ListRow
            hasChevron
            leading={<FileTypeTile fileName={family.keepFileName} />}
            title={family.label}
            subtitle={t("common.fileCount", { count: family.memberCount })}
            onPress={() =>
              navigation.navigate("FamilyDetail", {
                projectId,
                familyId: family.id,
                familyIds: families.map(({ id }) => id),
              })
            }
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
