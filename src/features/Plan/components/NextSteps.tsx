import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/routes";
import { CardList } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { useProjectNavigation } from "../../Projects/hooks/useProjectNavigation";
import type { MoveOutcome } from "../moveOutcome";

interface Props {
  projectId: string;
  outcome: MoveOutcome;
}

export function NextSteps({ projectId, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startScan } = useProjectNavigation();
  return (
    <CardList>
      {outcome.failures.length > 0 && (
        <ListRow
          hasChevron
          leading={<IconTile icon="refresh" />}
          title={t("common.scanAgain")}
          subtitle={t("plan.result.scanAgainHint")}
          onPress={() => startScan(projectId)}
        />
      )}
      <ListRow
        hasChevron
        leading={<IconTile icon="history" />}
        title={t("plan.result.viewHistory")}
        subtitle={t(
          outcome.movedCount > 0
            ? "plan.result.restoreHint"
            : "plan.result.recordHint",
        )}
        // A restore would make this result outdated, so Back skips it.
        onPress={() => navigation.replace("History", { projectId })}
      />
      <ListRow
        hasChevron
        leading={<IconTile icon="export-variant" />}
        title={t("plan.result.export")}
        subtitle={t("plan.result.exportHint")}
        onPress={() => navigation.navigate("Export", { projectId })}
      />
    </CardList>
  );
}
