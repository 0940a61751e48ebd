export const history = {
  title: "History",
  search: "Search files and folders",
  onlyProblems: "Needs attention {{count, number}}",
  empty: {
    title: "No moves yet",
    message:
      "Files that you move to Review appear here, so that you can put them back at any time.",
  },
  noMatch: {
    title: "No matching file",
    message:
      "Nothing here has “{{query}}” in its name or folder. Try fewer words.",
  },
  counts: {
    inReview: "{{count, number}} in Review",
    restored_one: "{{count, number}} restored",
    restored_other: "{{count, number}} restored",
    notMoved_one: "{{count, number}} not moved",
    notMoved_other: "{{count, number}} not moved",
    missing_one: "{{count, number}} missing",
    missing_other: "{{count, number}} missing",
    leftReview_one: "{{count, number}} left Review",
    leftReview_other: "{{count, number}} left Review",
  },
  status: {
    inReview: "In Review · from {{directory}}",
    restored: "Restored to {{directory}}",
    notMoved: "Not moved: {{reason}}",
    pathUnavailable: "Cannot restore – path unavailable",
    blocked: "Cannot restore – {{reason}}",
    missing: "Missing from Review",
    leftReview: "No longer in Review",
  },
  remedy: {
    pathOccupied:
      "Another file is at {{path}}. Rename or move that file, then retry. Both files are safe.",
    parentMissing:
      "The folder {{path}} is gone. Create it again, then retry. The file is safe in Review.",
    missing:
      "It was moved or deleted outside Sheaf. Put it back at {{path}}, then retry.",
    nameChanged:
      "The file is safe. Give it its name back in your Files app, then scan again.",
    other:
      "The file is safe in Review. Check the folder in your Files app, then retry.",
  },
  action: {
    restore: "Restore",
    retry: "Retry",
    restoreAll: "Restore all",
    open: "Open",
    show: "Show",
    forTarget: "{{action}}: {{name}}",
  },
  details: {
    originalPath: "Original location",
    reviewPath: "Location in Review",
    plannedPath: "Planned location",
    supersededBy: "Kept instead",
  },
  confirmation: {
    title_one: "Restore {{count, number}} file?",
    title_other: "Restore {{count, number}} files?",
    message:
      "Each file goes back to where it was, under its original name. Nothing is overwritten.",
    confirm_one: "Restore {{count, number}} file",
    confirm_other: "Restore {{count, number}} files",
  },
  restoring: {
    title: "Restoring",
    progress: "Restoring {{position, number}} of {{total, number}}",
  },
  summary: {
    restored_one: "{{count, number}} file restored",
    restored_other: "{{count, number}} files restored",
    blocked_one: "{{count, number}} file could not be restored",
    blocked_other: "{{count, number}} files could not be restored",
    stopped: "Stopped",
  },
} as const;
