import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDelayedFlag } from "../hooks/useDelayedFlag";
import { DOUBLE_TAP_TIMEOUT_MS } from "../theme/tokens";
import { Button } from "./Button";

interface Props {
  isCancelling: boolean;
  onPress: () => void;
}

/**
 * Replaces the button that started the task. It is disabled at first, so that a
 * double tap on that button does not cancel the task.
 */
export function CancelTaskButton({
  isCancelling,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useDelayedFlag(true, DOUBLE_TAP_TIMEOUT_MS);
  return (
    <Button
      variant="outlined"
      label={t("common.cancel")}
      isBusy={isCancelling}
      isDisabled={!isEnabled}
      onPress={onPress}
    />
  );
}
