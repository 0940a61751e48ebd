import type { history as english } from "../en/history";
import type { Translation } from "../types";

export const history: Translation<typeof english> = {
  title: "Verlauf",
  search: "Dateien und Ordner suchen",
  onlyProblems: "Zu prüfen {{count, number}}",
  empty: {
    title: "Noch nichts verschoben",
    message:
      "Dateien, die du nach Review verschiebst, erscheinen hier. So kannst du sie jederzeit zurückholen.",
  },
  noMatch: {
    title: "Keine passende Datei",
    message:
      "Kein Name und kein Ordner enthält „{{query}}“. Versuche es mit weniger Wörtern.",
  },
  counts: {
    inReview: "{{count, number}} in Review",
    restored_one: "{{count, number}} zurückgeholt",
    restored_other: "{{count, number}} zurückgeholt",
    notMoved_one: "{{count, number}} nicht verschoben",
    notMoved_other: "{{count, number}} nicht verschoben",
    missing_one: "{{count, number}} fehlt",
    missing_other: "{{count, number}} fehlen",
    leftReview_one: "{{count, number}} nicht mehr in Review",
    leftReview_other: "{{count, number}} nicht mehr in Review",
  },
  status: {
    inReview: "In Review · aus {{directory}}",
    restored: "Wieder in {{directory}}",
    notMoved: "Nicht verschoben: {{reason}}",
    pathUnavailable: "Zurückholen nicht möglich – Pfad nicht verfügbar",
    blocked: "Zurückholen nicht möglich – {{reason}}",
    missing: "Fehlt in Review",
    leftReview: "Nicht mehr in Review",
  },
  remedy: {
    pathOccupied:
      "Unter {{path}} liegt eine andere Datei. Benenne sie um oder verschiebe sie und versuche es erneut. Beide Dateien sind sicher.",
    parentMissing:
      "Der Ordner {{path}} fehlt. Lege ihn neu an und versuche es erneut. Die Datei liegt sicher in Review.",
    missing:
      "Sie wurde außerhalb von Sheaf verschoben oder gelöscht. Lege sie zurück nach {{path}} und versuche es erneut.",
    nameChanged:
      "Die Datei ist sicher. Gib ihr in deiner Dateien-App den alten Namen zurück und scanne erneut.",
    other:
      "Die Datei liegt sicher in Review. Prüfe den Ordner in deiner Dateien-App und versuche es erneut.",
  },
  action: {
    restore: "Zurückholen",
    retry: "Erneut",
    restoreAll: "Alle zurückholen",
    open: "Öffnen",
    show: "Anzeigen",
    forTarget: "{{action}}: {{name}}",
  },
  details: {
    originalPath: "Ursprünglicher Ort",
    reviewPath: "Ort in Review",
    plannedPath: "Geplanter Ort",
    supersededBy: "Stattdessen behalten",
  },
  confirmation: {
    title_one: "{{count, number}} Datei zurückholen?",
    title_other: "{{count, number}} Dateien zurückholen?",
    message:
      "Jede Datei kommt mit ihrem alten Namen an ihren alten Ort. Nichts wird überschrieben.",
    confirm_one: "{{count, number}} Datei zurückholen",
    confirm_other: "{{count, number}} Dateien zurückholen",
  },
  restoring: {
    title: "Zurückholen",
    progress: "Datei {{position, number}} von {{total, number}}",
  },
  summary: {
    restored_one: "{{count, number}} Datei zurückgeholt",
    restored_other: "{{count, number}} Dateien zurückgeholt",
    blocked_one: "{{count, number}} Datei nicht zurückgeholt",
    blocked_other: "{{count, number}} Dateien nicht zurückgeholt",
    stopped: "Angehalten",
  },
};
