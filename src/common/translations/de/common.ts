import type { common as english } from "../en/common";
import type { Translation } from "../types";

export const common: Translation<typeof english> = {
  appName: "Sheaf",
  back: "Zurück",
  cancel: "Abbrechen",
  close: "Schließen",
  done: "Fertig",
  save: "Speichern",
  tryAgain: "Erneut versuchen",
  search: "Suchen",
  closeSearch: "Suche schließen",
  clearSearch: "Suche löschen",
  moreActions: "Weitere Aktionen",
  loading: "Wird geladen",
  failureTitle: "Das hat nicht geklappt",
  today: "Heute",
  yesterday: "Gestern",
  scanAgain: "Erneut scannen",
  fileCount_one: "{{count, number}} Datei",
  fileCount_other: "{{count, number}} Dateien",
};
