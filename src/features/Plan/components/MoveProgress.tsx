import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { BatchProgress } from "../../../application/moves/batch";
import { FileProgress } from "../../../common/components/FileProgress";
import { ScrollContent } from "../../../common/components/ScrollContent";

export function MoveProgress({
  progress: { completedCount, totalCount, currentFileName },
}: {
  progress: BatchProgress;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent isCentered>
      <FileProgress
        fraction={completedCount / totalCount}
        fileCount={completedCount}
        countCaption={t("scan.ofFiles", { count: totalCount })}
        title={t("plan.moving.title")}
        detail={currentFileName || t("plan.moving.checking")}
      />
    </ScrollContent>
  );
}
