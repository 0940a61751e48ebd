import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ErrorCode } from "../../domain/errors";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { ScrollContent } from "./ScrollContent";
import { StateMessage } from "./StateMessage";

interface Props {
  errorCode: ErrorCode;
  onRetry: () => void;
}

export function FailureState({ errorCode, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const message = t(`errors.${errorCode}`);
  useAnnouncement(message);
  return (
    <ScrollContent isCentered>
      <StateMessage
        artwork={<IconTile isHero icon="alert-circle-outline" tone="error" />}
        title={t("common.failureTitle")}
        message={message}
      >
        <Button
          variant="tonal"
          icon="refresh"
          label={t("common.tryAgain")}
          onPress={onRetry}
        />
      </StateMessage>
    </ScrollContent>
  );
}
