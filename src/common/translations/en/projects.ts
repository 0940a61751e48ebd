export const projects = {
  title: "Projects",
  chooseDirectory: "Choose a folder",
  newProject: "New project",
  batchExport: "Batch export",
  settings: "Settings",
  files_one: "file",
  files_other: "files",
  inReview: "in Review",
  actionsFor: "Actions for {{name}}",
  empty: {
    title: "No projects yet",
    message:
      "Pick a folder full of drafts, finals and signed copies. Sheaf suggests which ones to keep.",
    neverDeletes: "Never deletes",
    staysOnPhone: "Stays on your phone",
    firstIsFree: "Your first project is free.",
  },
  status: {
    draft: "Draft",
    scanned: "Ready to check",
    planned: "Plan ready",
    applied: "Moved",
    exported: "Exported",
  },
  menu: {
    rename: "Rename",
    remove: "Remove project",
    removeHint: "Removes the record, never your files",
  },
  rename: {
    title: "Rename project",
    message: "The folder keeps its own name.",
    field: "Project name",
  },
  pickerHint: {
    title: "Before you choose",
    message:
      "Android does not let apps open Download itself or the whole storage. If your files are in Download, put them in a folder inside it and choose that one.",
    confirm: "Continue",
  },
  freeInProgress: {
    title: "Your free project is in progress",
    continue: "Continue {{name}}",
    continueHint: "Pick up where you left off",
    replace: "Replace it with another folder",
    replaceHint: "Forgets your choices, touches no file",
    upgrade: "Get Sheaf Pro",
    upgradeHint: "Keep it and add as many as you like",
  },
  pickAgain: {
    title: "Choose “{{directoryName}}” again",
    message:
      "Sheaf’s access to this folder has ended. Your files and choices are safe. Choose the same folder to carry on.",
    choose: "Choose folder",
    checking: "Checking…",
    decline: "Not now",
    mismatchTitle: "Not the same folder",
  },
  recovery: {
    recovered: {
      title: "An interrupted move was recovered",
      message:
        "Sheaf closed while moving files in {{name}}. It has checked them, and History shows where each one is.",
      action: "View history",
    },
    waiting: {
      title: "A move was interrupted",
      message:
        "Nothing was deleted. Choose the folder of {{name}} again so that Sheaf can check where each file is.",
      action: "Choose the folder again",
    },
  },
} as const;
