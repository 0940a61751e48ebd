import type { plan as english } from "../en/plan";
import type { Translation } from "../types";

export const plan: Translation<typeof english> = {
  title: "Aufräumplan",
  onlyMoves: "Nur Änderungen",
  disclaimer: "Vorschläge sind eine Hilfe, keine Garantie.",
  confirmMove: "Verschieben bestätigen",
  totals: {
    moves_one: "zu verschieben",
    moves_other: "zu verschieben",
    size: "nach Review",
    kept_one: "bleibt",
    kept_other: "bleiben",
  },
  panes: {
    divider: "Breite der beiden Spalten",
    collapseAll: "Alle Ordner zuklappen",
    expandAll: "Alle Ordner aufklappen",
  },
  file: {
    kept: "{{name}}, bleibt",
    moved: "{{name}}, kommt nach Review",
    renamed: "{{name}}, kommt als {{reviewName}} nach Review",
    existing: "{{name}}, schon in Review",
    existingNote: "Schon hier",
    hint: "Öffnet die Familie",
  },
  directory: {
    label: "Ordner {{name}}, {{summary}}",
    moveCount: "{{count, number}} zu verschieben",
    leftAlone: "Bleibt so",
    actions: "Aktionen für Ordner {{name}}",
    leaveAlone: "Diesen Ordner so lassen",
    leaveAloneHint_one: "Nimmt {{count, number}} Datei aus dem Plan",
    leaveAloneHint_other: "Nimmt {{count, number}} Dateien aus dem Plan",
  },
  empty: {
    title: "Nichts zu verschieben",
    message: "Jede Datei bleibt, wo sie ist.",
    keptWhole_one:
      "{{count, number}} Familie bleibt vollständig. Öffne sie, um selbst eine Datei nach Review zu schicken.",
    keptWhole_other:
      "{{count, number}} Familien bleiben vollständig. Öffne eine, um selbst eine Datei nach Review zu schicken.",
    back: "Zurück zu den Familien",
  },
  confirmation: {
    title_one: "{{count, number}} Datei nach Review verschieben?",
    title_other: "{{count, number}} Dateien nach Review verschieben?",
    message_one:
      "Sie kommt nach {{location}}. Nichts wird gelöscht, und im Verlauf kannst du sie zurückholen.",
    message_other:
      "Sie kommen nach {{location}}. Nichts wird gelöscht, und im Verlauf kannst du sie zurückholen.",
    freeProject:
      "Damit nutzt du dein kostenloses Projekt. Zurückholen und Exportieren bleiben kostenlos.",
    confirm_one: "{{count, number}} Datei verschieben",
    confirm_other: "{{count, number}} Dateien verschieben",
  },
  moving: {
    title: "Wird nach Review verschoben",
    checking: "Dateien werden geprüft",
    note: "Jede Datei wird vorher geprüft.",
  },
  batch: {
    stop: "Anhalten",
    stopping: "Wird angehalten …",
    percentDone: "{{percent}}\u00a0% erledigt",
    stopFirst: "Es werden noch Dateien verschoben. Tippe zuerst auf Anhalten.",
  },
  result: {
    moved_one: "{{count, number}} Datei verschoben",
    moved_other: "{{count, number}} Dateien verschoben",
    movedSize: "{{size}} nach {{location}} verschoben.",
    noneMoved: "Nichts verschoben",
    noneMovedMessage: "Nichts wurde gelöscht oder überschrieben.",
    stopped: "Angehalten",
    stoppedMessage_one:
      "{{movedCount, number}} in Review, {{count, number}} steht noch aus.",
    stoppedMessage_other:
      "{{movedCount, number}} in Review, {{count, number}} stehen noch aus.",
    failures_one: "{{count, number}} Datei wurde nicht verschoben",
    failures_other: "{{count, number}} Dateien wurden nicht verschoben",
    continue: "Fortsetzen",
    finishLater: "Später fortsetzen",
    showNewPlan: "Neuen Plan anzeigen",
    scanAgainHint: "Danach die übrigen verschieben",
    viewHistory: "Verlauf ansehen",
    recordHint: "Was mit jeder Datei geschah",
    restoreHint: "Eine oder alle zurückholen",
    export: "Protokoll exportieren",
    exportHint: "Nachweis außerhalb des Telefons",
  },
};
