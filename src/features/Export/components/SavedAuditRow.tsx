import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/routes";
import { useServices } from "../../../app/services";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";

/** Picks a PDF with the document picker, and previews it. */
export function SavedAuditRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { mutate: pickPdf, isPending } = useMutation({
    mutationFn: () => services.exports.pickPdf(),
    onSuccess(uri) {
      if (uri) navigation.navigate("PdfPreview", { kind: "saved", uri });
    },
  });
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon="file-search-outline" />}
      title={t("export.savedAudit.title")}
      subtitle={t("export.savedAudit.hint")}
      isDisabled={isPending}
      onPress={() => pickPdf()}
    />
  );
}
