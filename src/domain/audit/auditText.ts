import type { RetentionReason } from "../model/file";
import type { ScoreReason } from "../model/scoreReason";
import type { Audit } from "./audit";
import type { Report } from "./report";

/** The translated text that an export needs, in one language. */
export interface AuditText {
  language: string;
  disclaimer: string;
  /** The first word of a project's exported files, such as "Audit". */
  fileNamePrefix: string;
  batchFileNamePrefix: string;
  describeScoreReason(reason: ScoreReason): string;
  describeRetentionReason(reason: RetentionReason): string;
  buildReport(audit: Audit): Report;
}
