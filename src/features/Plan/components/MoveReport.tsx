import { FlashList } from "@shopify/flash-list";
import upperFirst from "lodash/upperFirst";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { SectionHeader } from "../../../common/components/SectionHeader";
import { spacing } from "../../../common/theme/tokens";
import { describeMoveError } from "../../../common/translations/describe";
import { getBaseName } from "../../../domain/paths";
import type { MoveOutcome } from "../moveOutcome";
import { NextSteps } from "./NextSteps";

/** With more failures, the next steps go above them to stay within reach. */
const MAX_FAILURES_ABOVE_STEPS = 3;

interface Props {
  projectId: string;
  summary: ReactNode;
  outcome: MoveOutcome;
}

export function MoveReport({
  projectId,
  summary,
  outcome,
}: Props): ReactElement {
  const { t } = useTranslation();
  const count = outcome.failures.length;
  const nextSteps = <NextSteps projectId={projectId} outcome={outcome} />;
  if (count === 0) {
    return (
      <ScrollContent isCentered>
        {summary}
        {nextSteps}
      </ScrollContent>
    );
  }

  const areStepsFirst = count > MAX_FAILURES_ABOVE_STEPS;
  return (
    <FlashList
      data={outcome.failures}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {summary}
          {areStepsFirst && nextSteps}
          <SectionHeader title={t("plan.result.failures", { count })} />
        </View>
      }
      ListFooterComponent={
        areStepsFirst ? null : <View style={styles.footer}>{nextSteps}</View>
      }
      renderItem={({ item: { fromPath, error }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === count - 1}>
          <ListRow
            leading={<IconTile icon="file-alert-outline" tone="warning" />}
            title={getBaseName(fromPath)}
            subtitle={
              error ? upperFirst(describeMoveError(t, error)) : undefined
            }
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
