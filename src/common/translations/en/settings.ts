export const settings = {
  title: "Settings",
  general: "General",
  version: "Sheaf {{version}}",
  memory: {
    section: "Decision memory",
    title: "Learn from my choices",
    locked: "Part of Sheaf Pro",
    on: "Kept on this phone",
    off: "Off. Nothing is learned or used.",
    empty:
      "Nothing learned yet. Change a suggestion, and your preferences appear here.",
    loadFailed: "Your preferences could not be read.",
  },
  clearMemory: {
    title: "Clear memory",
    hint: "Forget all learned preferences",
    question: "Clear memory?",
    message:
      "The next scan starts without your learned preferences. The choices you have made stay, but Undo no longer reaches them.",
    confirm: "Clear",
    done: "Memory cleared",
  },
  language: {
    title: "Language",
    system: "Same as the phone",
  },
  appearance: {
    title: "Appearance",
    system: "Same as the phone",
    light: "Light",
    dark: "Dark",
  },
  removeProject: {
    title: "Remove project",
    hint: "Removes the record, never your files",
    empty: "You have no projects",
    choose: "Choose a project to remove",
    reviewCount: "{{count, number}} in Review",
    question: "Remove “{{name}}”?",
    message:
      "Sheaf forgets this project’s scan, choices, history and exports. Your files stay where they are.",
    stagedMessage_one:
      "{{count, number}} file is still in Review. It stays there, but Sheaf forgets the history and can no longer restore it.",
    stagedMessage_other:
      "{{count, number}} files are still in Review. They stay there, but Sheaf forgets the history and can no longer restore them.",
    freeProjectUsed: "This does not renew your free project.",
    restoreFirst: "Restore files first",
    exportFirst: "Export the audit first",
    confirm: "Remove",
    done: "Project removed. Your files were not touched.",
  },
  purchase: {
    section: "Purchase",
    offer: "Unlimited projects and more",
    owned: "Unlocked for good",
    restoreHint: "After a reinstall or on a new phone",
  },
  privacy: {
    section: "Privacy",
    note: "Sheaf opens only the folder you choose. Nothing about your files leaves this phone unless you share an export. No account, ads or tracking.",
  },
} as const;
