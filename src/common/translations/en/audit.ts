export const audit = {
  title: "Cleanup audit",
  fileNamePrefix: "Audit",
  batchFileNamePrefix: "Sheaf audits",
  disclaimerTitle: "Suggestions are not a guarantee",
  disclaimer:
    "Sheaf’s suggestions are aids only and do not guarantee which file is authoritative. They come from file names, dates, sizes and fingerprints, not from what a document says. A file moves only after the user confirms the plan, and no file is ever deleted.",
  facts: {
    directory: "Folder",
    scannedAt: "Last scan",
    notScanned: "Not scanned",
    generatedAt: "Report created",
    timeZone: "Time zone",
    records: "On record",
    recordCounts:
      "Families: {{families}} · Corrections: {{corrections}} · Move records: {{moves}} · Skipped: {{skipped}}",
  },
  figures: {
    total: "Files",
    kept: "Kept",
    inReview: "In Review",
    plannedToMove: "Planned to move",
    missing: "Missing",
  },
  notesTitle: "How to read this report",
  notes: {
    roles: {
      label: "Families and roles",
      text: "A family holds files that look like versions of one document. “Keep” and “Also keep” files stay where they are. A “Staged” file is superseded by a kept one, and reads “planned to move” until it has moved.",
    },
    review: {
      label: "The Review folder",
      text: "Review sits inside the folder and mirrors the original paths: Leases/draft.docx moves to Review/Leases/draft.docx. To restore a file without Sheaf, move it back to the original path shown in the move history.",
    },
    scores: {
      label: "Scores",
      text: "The points of a file’s reasons add up to its score, and the highest score is suggested as the keep. Confidence is high with a lead of 20 points or more, medium from 8 to 19, and low under 8.",
    },
    hashes: {
      label: "Fingerprints",
      text: "The 64 characters under a path are the SHA-256 hash of the file when it was scanned. Equal hashes mean equal contents.",
    },
    names: {
      label: "Names",
      text: "A character that this report cannot print appears as its Unicode code point, such as [U+1F600]. The JSON export holds every name exactly.",
    },
  },
  contentsTitle: "Contents",
  continued: "continued",
  pageNumber: "Page {{pageNumber}} of {{pageCount}}",
  families: {
    title: "Version families",
    description:
      "Each file with its original path, size, modified date and the reasons for its role.",
  },
  otherFiles: {
    title: "Other files",
    description: "Files with no other version on record.",
  },
  corrections: {
    title: "Corrections",
    description:
      "Every change that the user made to the suggestions, oldest first.",
    insteadOf: "instead of {{path}}",
    undone: "undone {{time}}",
  },
  history: {
    title: "Move history",
    description:
      "Every move and restore, oldest first, including those that did not succeed.",
    batch: "Batch {{number}}",
  },
  skipped: {
    title: "Skipped files",
    description: "The last scan did not read these files and folders.",
  },
  labels: {
    columns: {
      file: "File and SHA-256",
      sizeAndDate: "Bytes, date",
      size: "Size in bytes",
      score: "Score",
      reasons: "Reasons",
      status: "Role and state",
      time: "Time",
      paths: "Original path, path in Review and SHA-256",
      result: "Result",
      change: "Change",
      subject: "File, family or folder",
      path: "Path",
      reason: "Reason",
    },
    roles: {
      keep: "Keep",
      "also-keep": "Also keep",
      staged: "Staged",
    },
    moveStates: {
      moved: "moved to Review",
      restored: "restored",
      failed: "move failed",
      restoreBlocked: "restore blocked",
    },
    plannedToMove: "planned to move",
    missing: "missing",
    confidence: {
      high: "high confidence",
      medium: "medium confidence",
      low: "low confidence",
    },
    userEdited: "changed by the user",
    keptBecause: "kept:",
    supersededByKeep: "superseded by the keep",
    supersededBy: "superseded by",
    suggestedKeep: "Sheaf suggested keeping it",
    userChoice: "role set by the user",
    removedSubject: "No longer in the project",
    corrections: {
      setKeep: "Set as keep",
      alsoKeep: "Marked as also keep",
      stage: "Staged for Review",
      moveToFamily: "Moved to another family",
      split: "Split into a new family",
      keepOnlyOne: "Kept only one version",
      confirm: "Confirmed the new files",
      keepAll: "Kept all files",
      reset: "Reset to the suggestion",
      keepDirectory: "Left the folder alone",
    },
  },
} as const;
