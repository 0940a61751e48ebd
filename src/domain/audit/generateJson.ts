import { type Audit, getFilePath, sortMembers } from "./audit";
import type { AuditText } from "./auditText";
import { formatIsoDate, generateFileRows } from "./fileRows";
import { summarizeAudit } from "./summarizeAudit";

const SCHEMA_VERSION = 1;

/** What `files` has no column for, in the same order. */
function* generateFileDetails(audit: Audit): Generator<object> {
  for (const { files } of audit.families) {
    for (const file of sortMembers(files)) {
      yield {
        fileId: file.id,
        relativePath: file.relativePath,
        location: file.location,
        reviewPath: file.reviewPath,
        userChoice: file.choice?.role ?? null,
        scoreReasons: file.reasons,
        retentionReason: file.retentionReason,
        supersededByPath: getFilePath(audit, file.supersededByFileId),
      };
    }
  }
}

function* generateFamilies(audit: Audit): Generator<object> {
  for (const { family } of audit.families) {
    if (family === null) continue;
    yield {
      id: family.id,
      label: family.label,
      confidence: family.confidence,
      userEdited: family.userEdited,
      suggestedKeepPath: getFilePath(audit, family.suggestedKeepFileId),
      keepPath: getFilePath(audit, family.keepFileId),
    };
  }
}

function* generateCorrections(audit: Audit): Generator<object> {
  for (const correction of audit.corrections) {
    yield {
      kind: correction.kind,
      familyId: correction.familyId,
      chosenPath: getFilePath(audit, correction.toFileId),
      rejectedPath: getFilePath(audit, correction.fromFileId),
      directoryPath: correction.directoryPath,
      winningMarkers: correction.winningMarkers,
      createdAt: formatIsoDate(correction.createdAt),
      undoneAt: formatIsoDate(correction.undoneAt),
    };
  }
}

function* generateMoveHistory(audit: Audit): Generator<object> {
  for (const record of audit.moveRecords) {
    yield {
      batchId: record.batchId,
      fileId: record.fileId,
      state: record.state,
      at: formatIsoDate(record.at),
      fromPath: record.fromPath,
      toPath: record.toPath,
      sizeBytes: record.sizeBytes,
      sha256: record.sha256,
      supersededByPath: record.supersededByPath,
      error: record.error,
    };
  }
}

function* generateArray(
  name: string,
  items: Iterable<object>,
): Generator<string> {
  yield `,\n  "${name}": [`;
  let separator = "";
  for (const item of items) {
    yield `${separator}\n    ${JSON.stringify(item)}`;
    separator = ",";
  }
  yield "\n  ]";
}

/** Yields the JSON document in parts, one array item per line. */
export function* generateJson(
  audit: Audit,
  text: AuditText,
): Generator<string> {
  const { project } = audit;
  const header = {
    schemaVersion: SCHEMA_VERSION,
    generatedAt: formatIsoDate(audit.generatedAt),
    language: text.language,
    disclaimer: text.disclaimer,
    project: {
      id: project.id,
      name: project.name,
      directoryName: project.directoryDisplayName,
      status: project.status,
      createdAt: formatIsoDate(project.createdAt),
      scannedAt: formatIsoDate(project.scannedAt),
    },
    summary: summarizeAudit(audit),
  };
  // The closing brace follows the arrays.
  yield JSON.stringify(header, null, 2).slice(0, -"\n}".length);
  yield* generateArray("files", generateFileRows(audit, text));
  yield* generateArray("fileDetails", generateFileDetails(audit));
  yield* generateArray("families", generateFamilies(audit));
  yield* generateArray("corrections", generateCorrections(audit));
  yield* generateArray("moveHistory", generateMoveHistory(audit));
  yield* generateArray("skippedFiles", audit.skippedFiles);
  yield "\n}\n";
}
