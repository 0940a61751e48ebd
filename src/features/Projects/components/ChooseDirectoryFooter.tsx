import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { getProjectAllowance } from "../../../application/entitlement/gates";
import { Button } from "../../../common/components/Button";
import { Text } from "../../../common/components/Text";

export function ChooseDirectoryFooter({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const allowance = useQuery({
    queryKey: [...queryKeys.entitlement, "allowance"],
    queryFn: () => getProjectAllowance(services),
  });
  return (
    <>
      {allowance.data?.kind === "free" && (
        <Text variant="detail" color="secondary" align="center">
          {t("projects.empty.firstIsFree")}
        </Text>
      )}
      <Button
        icon="folder-open-outline"
        label={t("projects.chooseDirectory")}
        onPress={onPress}
      />
    </>
  );
}
