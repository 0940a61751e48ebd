import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  IconTile,
  type IconTileProps,
} from "../../../common/components/IconTile";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import type { ErrorCode } from "../../../domain/errors";

const OUTCOME_TILES = {
  cancelled: { icon: "pause", tone: "info" },
  tooManyFiles: { icon: "folder-multiple-outline", tone: "warning" },
  emptyDirectory: { icon: "folder-open-outline", tone: "accent" },
  accessLost: { icon: "folder-key-outline", tone: "warning" },
  failed: { icon: "alert-circle-outline", tone: "error" },
} satisfies Record<string, IconTileProps>;

type Outcome = keyof typeof OUTCOME_TILES;

function getOutcome(errorCode: ErrorCode): Outcome {
  return errorCode in OUTCOME_TILES ? (errorCode as Outcome) : "failed";
}

interface Props {
  errorCode: ErrorCode;
  notice: ReactNode;
}

/** Says why a scan ended without a result. */
export function ScanOutcome({ errorCode, notice }: Props): ReactElement {
  const { t } = useTranslation();
  const outcome = getOutcome(errorCode);
  const title = t(`scan.outcomes.${outcome}`);
  useAnnouncement(title);
  return (
    <ScrollContent isCentered>
      {notice}
      <StateMessage
        isLarge
        artwork={<IconTile isHero {...OUTCOME_TILES[outcome]} />}
        title={title}
        message={
          outcome === "cancelled"
            ? t("scan.cancelledMessage")
            : t(`errors.${errorCode}`)
        }
      />
    </ScrollContent>
  );
}
