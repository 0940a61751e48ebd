import type { TFunction } from "i18next";
import type { Formatter } from "../../../common/formatting/createFormatter";
import type { audit as english } from "../../../common/translations/en/audit";
import type { Translation } from "../../../common/translations/types";
import type { Audit } from "../../../domain/audit/audit";
import type { AuditText } from "../../../domain/audit/auditText";

export interface ReportContext {
  audit: Audit;
  text: AuditText;
  t: TFunction;
  /** Translated once, because calling `t` for each of 20,000 rows takes seconds. */
  labels: Translation<typeof english.labels>;
  formatter: Formatter;
}
