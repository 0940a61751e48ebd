import type { Audit } from "./audit";

interface FileTotal {
  fileCount: number;
  sizeBytes: number;
}

/** Each file counts in `total` and in exactly one of the other four totals. */
interface AuditSummary {
  total: FileTotal;
  kept: FileTotal;
  plannedToMove: FileTotal;
  inReview: FileTotal;
  missing: FileTotal;
}

export function summarizeAudit(audit: Audit): AuditSummary {
  const summary: AuditSummary = {
    total: { fileCount: 0, sizeBytes: 0 },
    kept: { fileCount: 0, sizeBytes: 0 },
    plannedToMove: { fileCount: 0, sizeBytes: 0 },
    inReview: { fileCount: 0, sizeBytes: 0 },
    missing: { fileCount: 0, sizeBytes: 0 },
  };
  const files = audit.families.flatMap((family) => family.files);
  for (const { location, role, sizeBytes } of files) {
    let subtotal = role === "staged" ? summary.plannedToMove : summary.kept;
    if (location === "review") subtotal = summary.inReview;
    if (location === "missing") subtotal = summary.missing;
    subtotal.fileCount += 1;
    subtotal.sizeBytes += sizeBytes;
    summary.total.fileCount += 1;
    summary.total.sizeBytes += sizeBytes;
  }
  return summary;
}
