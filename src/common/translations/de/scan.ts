import type { scan as english } from "../en/scan";
import type { Translation } from "../types";

export const scan: Translation<typeof english> = {
  titles: {
    listing: "Dateien werden gesucht",
    hashing: "Dateien werden gelesen",
    grouping: "Versionen werden gruppiert",
  },
  steps: {
    listing: "Dateien finden",
    hashing: "Inhalte vergleichen",
    grouping: "Versionen gruppieren",
  },
  filesFound_one: "Datei gefunden",
  filesFound_other: "Dateien gefunden",
  ofFiles_one: "von {{count, number}} Datei",
  ofFiles_other: "von {{count, number}} Dateien",
  nothingMoves: "Ein Scan verschiebt nichts",
  secondsLeft: "Noch etwa {{seconds}} s",
  minutesLeft: "Noch etwa {{minutes}} Min.",
  outcomes: {
    cancelled: "Scan abgebrochen",
    tooManyFiles: "Zu viele Dateien",
    emptyDirectory: "Nichts zu scannen",
    accessLost: "Kein Zugriff mehr",
    failed: "Der Scan wurde beendet",
  },
  cancelledMessage:
    "Nichts wurde verschoben oder geändert. Bereits gelesene Dateien muss Sheaf nicht noch einmal lesen.",
  resume: "Scan fortsetzen",
  chooseOtherDirectory: "Anderen Ordner wählen",
  showEarlierResult: "Früheres Ergebnis anzeigen",
};
