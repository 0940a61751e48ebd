import { useQuery } from "@tanstack/react-query";
import orderBy from "lodash/orderBy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { getActiveWeights } from "../../../application/memory/getActiveWeights";
import { Banner } from "../../../common/components/Banner";
import { Chip, ChipRow } from "../../../common/components/Chip";
import { Text } from "../../../common/components/Text";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { describeMarker } from "../../../common/translations/describe";

/** Mount it only while memory is active. */
export function MemoryWeights(): ReactElement {
  const { t } = useTranslation();
  const { formatPoints } = useFormatter();
  const services = useServices();
  const query = useQuery({
    queryKey: queryKeys.memoryWeights,
    queryFn: () => getActiveWeights(services),
    staleTime: 0,
  });

  if (query.isError) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t("settings.memory.loadFailed")}
        action={{
          label: t("common.tryAgain"),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }

  const weights = Array.from(query.data ?? [], ([marker, weight]) => ({
    marker,
    weight,
  }));
  if (weights.length === 0) {
    return (
      <Text variant="detail" color="secondary">
        {t(query.isPending ? "common.loading" : "settings.memory.empty")}
      </Text>
    );
  }
  return (
    <ChipRow>
      {orderBy(weights, ["weight", "marker"], ["desc", "asc"]).map(
        ({ marker, weight }) => (
          <Chip
            key={marker}
            tone={weight > 0 ? "success" : "warning"}
            label={`${describeMarker(t, marker)} ${formatPoints(weight)}`}
          />
        ),
      )}
    </ChipRow>
  );
}
