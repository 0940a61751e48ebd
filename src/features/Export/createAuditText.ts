import memoize from "lodash/memoize";
import { createFormatter } from "../../common/formatting/createFormatter";
import { createTranslator } from "../../common/translations/createTranslator";
import {
  describeRetentionReason,
  describeScoreReason,
} from "../../common/translations/describe";
import type { AuditText } from "../../domain/audit/auditText";
import { buildReport } from "./report/buildReport";

/** `locale` is a BCP 47 tag. Imports no React, so it also runs in Node. */
export function createAuditText(locale: string): AuditText {
  const { t } = createTranslator(locale);
  // A translation is slow, and 20,000 files share a few dozen reasons.
  const text: AuditText = {
    language: locale,
    disclaimer: t("audit.disclaimer"),
    fileNamePrefix: t("audit.fileNamePrefix"),
    batchFileNamePrefix: t("audit.batchFileNamePrefix"),
    describeScoreReason: memoize(
      (reason) => describeScoreReason(t, reason),
      (reason) => JSON.stringify(reason),
    ),
    describeRetentionReason: memoize((reason) =>
      describeRetentionReason(t, reason),
    ),
    buildReport: (audit) =>
      buildReport({
        audit,
        text,
        t,
        labels: t("audit.labels", { returnObjects: true }),
        formatter: createFormatter(locale),
      }),
  };
  return text;
}
