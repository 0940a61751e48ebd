export const scan = {
  titles: {
    listing: "Finding your files",
    hashing: "Reading your files",
    grouping: "Grouping versions",
  },
  steps: {
    listing: "Find files",
    hashing: "Compare contents",
    grouping: "Group versions",
  },
  filesFound_one: "file found",
  filesFound_other: "files found",
  ofFiles_one: "of {{count, number}} file",
  ofFiles_other: "of {{count, number}} files",
  nothingMoves: "A scan moves nothing",
  secondsLeft: "About {{seconds}} s left",
  minutesLeft: "About {{minutes}} min left",
  outcomes: {
    cancelled: "Scan cancelled",
    tooManyFiles: "Too many files",
    emptyDirectory: "Nothing to scan",
    accessLost: "Folder access ended",
    failed: "The scan stopped",
  },
  cancelledMessage:
    "Nothing was moved or changed. Sheaf can carry on from where it stopped.",
  resume: "Resume scan",
  chooseOtherDirectory: "Choose another folder",
  showEarlierResult: "Show the earlier result",
} as const;
