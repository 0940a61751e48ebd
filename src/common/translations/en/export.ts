export const exportScreens = {
  title: "Export audit",
  start: "Export and share",
  familyCount_one: "{{count, number}} family",
  familyCount_other: "{{count, number}} families",
  batchCount_one: "{{count, number}} batch",
  batchCount_other: "{{count, number}} batches",
  projectCount_one: "{{count, number}} project",
  projectCount_other: "{{count, number}} projects",
  freeProjectNotice:
    "Exporting uses your free project. You can keep working on it; another one needs Pro.",
  formats: {
    title: "Formats",
    pdf: "A report to read or print",
    csv: "One row per file, for spreadsheets",
    json: "The full record, for other tools",
  },
  hints: {
    privacy: "Names, sizes and moves. No file contents.",
    noFormat: "Choose at least one format.",
    noProject: "Choose at least one project.",
  },
  earlier: {
    title: "Earlier exports",
    shareAgain: "Share again: {{date}}",
  },
  readTitle: "Read on this phone",
  savedAudit: {
    title: "Open a saved audit",
    hint: "Choose a PDF from your files",
  },
  preparing: "Collecting the records",
  writing: "Writing the {{format}}",
  percentage: "{{percentage}}%",
  cancelled: "Export cancelled. Nothing was saved.",
  backToFormats: "Back to formats",
  done: {
    title_one: "Your audit is ready",
    title_other: "Your audits are ready",
    message: "A copy stays under Earlier exports until you remove the project.",
    shareAgain: "Share again",
  },
  preview: {
    open: "Preview the PDF",
    hint: "Does not count as an export",
    titles: {
      saved: "Saved audit",
      project: "PDF preview",
    },
    preparing: "Preparing the preview",
    unreadable: {
      title: "This PDF won’t open",
      message:
        "It may be damaged or protected by a password. Nothing was changed. Choose another file, or export the audit again.",
      action: "Back to Export",
    },
  },
  batch: {
    title: "Batch export",
    projects: "Projects",
    allProjects: "All projects",
    selection: "{{selectedCount}} of {{totalCount}} selected",
    start: "Export {{projectCount}} projects",
    empty: {
      title: "Nothing to export yet",
      message:
        "Scan a folder first. Batch export then packs the audits of several projects into one zip.",
      action: "Back to projects",
    },
  },
} as const;
