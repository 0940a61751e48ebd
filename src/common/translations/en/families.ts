export const families = {
  "title": "Families",
  "search": "Search file names",
  "buildPlan": "Build plan",
  "stats": {
    "families_one": "family",
    "families_other": "families",
    "olderFiles_one": "older file",
    "olderFiles_other": "older files",
    "toMove": "to move"
  },
  "filter": {
    "all": "All {{count, number}}",
    "lowConfidence": "Low confidence {{count, number}}",
    "edited": "Edited {{count, number}}",
    "newFiles": "New files {{count, number}}",
    "hideSingles_one": "Hide {{count, number}} single file",
    "hideSingles_other": "Hide {{count, number}} single files"
  },
  "sort": {
    "title": "Sort families",
    "confidence": "Confidence",
    "confidenceHint": "Least certain first",
    "size": "Size",
    "sizeHint": "Most to move first",
    "name": "Name",
    "nameHint": "A to Z, those with files to move first"
  },
  "confidence": {
    "high": "High confidence",
    "medium": "Medium confidence",
    "low": "Low confidence"
  },
  "badge": {
    "changedByYou": "Changed by you",
    "newFiles": "New files",
    "singleFile": "Single file",
    "allKept": "All {{count, number}} kept",
    "inReview": "{{count, number}} in Review"
  },
  "role": {
    "keep": "Keep",
    "alsoKeep": "Also keep",
    "toReview": "To Review",
    "inReview": "In Review"
  },
  "menu": {
    "undo": "Undo last change",
    "history": "History",
    "historyHint": "See what moved, and restore files",
    "export": "Export audit",
    "exportHint": "PDF, CSV or JSON",
    "scanAgainHint": "Your changes and history stay",
    "skippedHint_one": "{{count, number}} item was not read",
    "skippedHint_other": "{{count, number}} items were not read"
  },
  "tidy": {
    "title": "Nothing to clean up",
    "noVersions": "No file in this folder looks like a version of another.",
    "allKept": "Every file stays where it is. Open a family to change that.",
    "inReview_one": "{{count, number}} older file is in Review. You can restore it at any time.",
    "inReview_other": "{{count, number}} older files are in Review. You can restore them at any time.",
    "viewHistory": "View history"
  },
  "noMatch": {
    "title": "No matching family",
    "query": "Nothing here has “{{query}}” in its name. Try fewer words.",
    "lowConfidence": "No suggestion is a close call.",
    "edited": "You have not changed any suggestion.",
    "newFiles": "You have looked at every new file.",
    "showAll": "Show all families",
    "showSingles_one": "Show {{count, number}} single file",
    "showSingles_other": "Show {{count, number}} single files"
  },
  "newFiles": {
    "title": "New files since your changes",
    "listMessage_one": "{{count, number}} family that you edited has new or changed files.",
    "listMessage_other": "{{count, number}} families that you edited have new or changed files.",
    "detailMessage": "Your earlier choices do not apply to the files marked new. Check what happens to them.",
    "show": "Show them"
  },
  "notDownloaded": {
    "title_one": "{{count, number}} file is not downloaded",
    "title_other": "{{count, number}} files are not downloaded",
    "message": "To include them, download them in your Files app, then scan again.",
    "show": "See which"
  },
  "skipped": {
    "title": "Skipped files",
    "message": "Sheaf did not read these and never moves them.",
    "section": "{{reason}} · {{count, number}}",
    "emptyTitle": "Nothing was skipped",
    "emptyMessage": "The last scan read every file in this folder."
  },
  "detail": {
    "title": "Family",
    "position": "Family {{position, number}} of {{total, number}}",
    "previous": "Previous family",
    "next": "Next family",
    "lead_one": "Leads by {{count, number}} point",
    "lead_other": "Leads by {{count, number}} points",
    "tie": "Tied on points",
    "otherVersions_one": "{{count, number}} other version",
    "otherVersions_other": "{{count, number}} other versions",
    "otherFiles_one": "{{count, number}} other file",
    "otherFiles_other": "{{count, number}} other files",
    "inReview_one": "{{count, number}} file already in Review",
    "inReview_other": "{{count, number}} files already in Review",
    "directoryCount_one": "In {{count, number}} folder",
    "directoryCount_other": "In {{count, number}} folders",
    "goneTitle": "This family is gone",
    "goneMessage": "Its files now belong to other families."
  },
  "member": {
    "score": "score",
    "new": "new",
    "keptByYou": "your choice",
    "suggested": "Sheaf’s suggestion",
    "hasDuplicate": "has an exact duplicate"
  },
  "retention": {
    "separateTitle": "These look like separate documents",
    "cautionTitle": "Kept to be safe",
    "differentDirectory": "They are in different folders, so each folder keeps its own.",
    "differentNumber": "Their names differ by a number, so each one stays where it is.",
    "differentDate": "Their names differ by a date, so each one stays where it is.",
    "differentFormat": "They have different formats, so each format stays.",
    "reviewerCopy": "Different people or devices may have edited them, so each copy stays.",
    "differentName": "Their names are not the same, so each one stays where it is.",
    "signedCopy": "A signed copy stays unless you send it to Review yourself.",
    "laterVersion": "One file has a later version in its name, so it stays too.",
    "cleanCopy": "The top file is empty, marked up or archived, so a clean copy stays too.",
    "newerEdit": "One file was edited more recently, so it stays too."
  },
  "action": {
    "setKeep": "Set as keep",
    "alsoKeep": "Also keep",
    "stage": "Send to Review",
    "open": "Open",
    "restore": "Restore in History",
    "moveToFamily": "Move to another family",
    "moveToFamilyHint": "It belongs with other files",
    "split": "Split into a new family",
    "splitHint": "It is a document of its own",
    "keepOnlyOne": "They are versions: keep only one",
    "keepAll": "Keep all",
    "reset": "Reset to suggestion",
    "undo": "Undo",
    "forFile": "{{action}}: {{name}}"
  },
  "edited": {
    "setKeep": "Keep changed",
    "alsoKeep": "This file stays too",
    "stage": "Added to the plan",
    "moveToFamily": "Moved to the other family",
    "split": "Split into a new family",
    "keepOnlyOne": "Treated as versions",
    "keepAll": "All files stay",
    "reset": "Back to the suggestion",
    "keepDirectory": "This folder is left alone",
    "undone": "Change undone"
  },
  "picker": {
    "title": "Move to family",
    "message": "Choose the family that {{name}} belongs to. The file itself stays in its folder.",
    "emptyTitle": "No other family",
    "emptyMessage": "Go back and split the file into a new family instead."
  }
} as const;
