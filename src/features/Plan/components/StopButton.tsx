import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import type { BatchStatus } from "../hooks/useBatchRunner";

export function StopButton({ batch }: { batch: BatchStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="outlined"
      label={t(batch.isStopping ? "plan.batch.stopping" : "plan.batch.stop")}
      isBusy={batch.isStopping}
      onPress={batch.stopBatch}
    />
  );
}
