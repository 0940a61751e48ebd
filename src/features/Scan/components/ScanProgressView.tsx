import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScanProgress } from "../../../application/scan/scanProgress";
import { FileProgress } from "../../../common/components/FileProgress";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { ScanSteps } from "./ScanSteps";

export function ScanProgressView({
  progress,
}: {
  progress: ScanProgress;
}): ReactElement {
  const { t } = useTranslation();
  const { phase, scannedFileCount, totalFileCount } = progress;
  const isListing = phase === "listing";
  return (
    <ScrollContent isCentered>
      <FileProgress
        fraction={scannedFileCount / Math.max(totalFileCount, 1)}
        fileCount={isListing ? totalFileCount : scannedFileCount}
        countCaption={t(isListing ? "scan.filesFound" : "scan.ofFiles", {
          count: totalFileCount,
        })}
        title={t(`scan.titles.${phase}`)}
        detail={progress.currentFileName || t("scan.nothingMoves")}
      />
      <ScanSteps progress={progress} />
    </ScrollContent>
  );
}
