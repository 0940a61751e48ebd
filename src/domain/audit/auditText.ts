import type { RetentionReason, SkipReason } from "../model/file";
import type { MoveError } from "../model/move";
import type { ScoreReason } from "../model/scoreReason";

/** The translated text that an audit needs, in one language. */
export interface AuditText {
  language: string;
  disclaimer: string;
  describeScoreReason(reason: ScoreReason): string;
  describeRetentionReason(reason: RetentionReason): string;
  describeMoveError(error: MoveError): string;
  describeSkipReason(reason: SkipReason): string;
}
