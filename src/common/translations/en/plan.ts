export const plan = {
  title: "Cleanup plan",
  onlyMoves: "Only moves",
  disclaimer: "Suggestions are a guide, not a guarantee.",
  confirmMove: "Confirm move",
  totals: {
    moves_one: "file to move",
    moves_other: "files to move",
    size: "to Review",
    kept_one: "stays",
    kept_other: "stay",
  },
  panes: {
    divider: "Width of the two panes",
    collapseAll: "Collapse all folders",
    expandAll: "Expand all folders",
  },
  file: {
    kept: "{{name}}, stays",
    moved: "{{name}}, moves to Review",
    renamed: "{{name}}, moves to Review as {{reviewName}}",
    existing: "{{name}}, already in Review",
    existingNote: "Already here",
    hint: "Opens its family",
  },
  directory: {
    label: "Folder {{name}}, {{summary}}",
    moveCount: "{{count, number}} to move",
    leftAlone: "Left alone",
    actions: "Actions for folder {{name}}",
    leaveAlone: "Leave this folder alone",
    leaveAloneHint_one: "Takes {{count, number}} file out of the plan",
    leaveAloneHint_other: "Takes {{count, number}} files out of the plan",
  },
  empty: {
    title: "Nothing to move",
    message: "Every file stays where it is.",
    keptWhole_one:
      "{{count, number}} family was kept whole. Open it to send a file to Review yourself.",
    keptWhole_other:
      "{{count, number}} families were kept whole. Open one to send a file to Review yourself.",
    back: "Back to families",
  },
  confirmation: {
    title_one: "Move {{count, number}} file to Review?",
    title_other: "Move {{count, number}} files to Review?",
    message_one:
      "It goes to {{location}}. Nothing is deleted, and you can restore it from History.",
    message_other:
      "They go to {{location}}. Nothing is deleted, and you can restore them from History.",
    freeProject:
      "This uses your free project. Restoring and exporting it stay free.",
    confirm_one: "Move {{count, number}} file",
    confirm_other: "Move {{count, number}} files",
  },
  moving: {
    title: "Moving to Review",
    checking: "Checking your files",
    note: "Each file is checked before it moves.",
  },
  batch: {
    stop: "Stop",
    stopping: "Stopping…",
    percentDone: "{{percent}}% done",
    stopFirst: "Files are still moving. Tap Stop before you leave.",
  },
  result: {
    moved_one: "{{count, number}} file moved",
    moved_other: "{{count, number}} files moved",
    movedSize: "{{size}} moved to {{location}}.",
    noneMoved: "No files moved",
    noneMovedMessage: "Nothing was deleted or overwritten.",
    stopped: "Move stopped",
    stoppedMessage_one:
      "{{movedCount, number}} moved to Review, {{count, number}} still to move.",
    stoppedMessage_other:
      "{{movedCount, number}} moved to Review, {{count, number}} still to move.",
    failures_one: "{{count, number}} file was not moved",
    failures_other: "{{count, number}} files were not moved",
    continue: "Continue",
    finishLater: "Finish later",
    showNewPlan: "Show the new plan",
    scanAgainHint: "Then move the files that stayed",
    viewHistory: "View history",
    recordHint: "See what happened to each file",
    restoreHint: "Restore one file or all of them",
    export: "Export audit",
    exportHint: "Keep a record outside this phone",
  },
} as const;
