import type { TFunction } from "i18next";
import type { ExportRecord } from "../../domain/model/exportRecord";

/** "PDF, CSV", or "3 projects · PDF, CSV" for a batch. */
export function describeExport(
  t: TFunction,
  { projectIds, formats }: ExportRecord,
): string {
  const formatNames = formats.join(", ").toUpperCase();
  if (projectIds.length === 1) return formatNames;
  return `${t("export.projectCount", { count: projectIds.length })} · ${formatNames}`;
}
