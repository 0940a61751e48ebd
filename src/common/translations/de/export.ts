import type { exportScreens as english } from "../en/export";
import type { Translation } from "../types";

export const exportScreens: Translation<typeof english> = {
  title: "Protokoll exportieren",
  start: "Exportieren und teilen",
  familyCount_one: "{{count, number}} Familie",
  familyCount_other: "{{count, number}} Familien",
  batchCount_one: "{{count, number}} Durchgang",
  batchCount_other: "{{count, number}} Durchgänge",
  projectCount_one: "{{count, number}} Projekt",
  projectCount_other: "{{count, number}} Projekte",
  freeProjectNotice:
    "Der Export nutzt dein kostenloses Projekt. Du kannst damit weiterarbeiten; für ein weiteres brauchst du Pro.",
  formats: {
    title: "Formate",
    pdf: "Ein Bericht zum Lesen und Drucken",
    csv: "Eine Zeile pro Datei, für Tabellen",
    json: "Alle Daten, für andere Programme",
  },
  hints: {
    privacy: "Namen, Größen und Verlauf, keine Inhalte.",
    noFormat: "Wähle mindestens ein Format.",
    noProject: "Wähle mindestens ein Projekt.",
  },
  earlier: {
    title: "Frühere Exporte",
    shareAgain: "Erneut teilen: {{date}}",
  },
  readTitle: "Auf diesem Telefon lesen",
  savedAudit: {
    title: "Gespeichertes Protokoll öffnen",
    hint: "Wähle ein PDF aus deinen Dateien",
  },
  preparing: "Daten werden gesammelt",
  writing: "{{format}} wird erstellt",
  percentage: "{{percentage}} %",
  cancelled: "Export abgebrochen. Nichts wurde gespeichert.",
  backToFormats: "Zurück zu den Formaten",
  done: {
    title_one: "Dein Protokoll ist fertig",
    title_other: "Deine Protokolle sind fertig",
    message:
      "Eine Kopie bleibt unter „Frühere Exporte“, bis du das Projekt entfernst.",
    shareAgain: "Erneut teilen",
  },
  preview: {
    open: "PDF-Vorschau",
    hint: "Zählt nicht als Export",
    titles: {
      saved: "Gespeichertes Protokoll",
      project: "PDF-Vorschau",
    },
    preparing: "Vorschau wird erstellt",
    unreadable: {
      title: "Dieses PDF lässt sich nicht öffnen",
      message:
        "Es ist vielleicht beschädigt oder durch ein Passwort geschützt. Nichts wurde geändert. Wähle eine andere Datei oder exportiere das Protokoll erneut.",
      action: "Zurück zum Export",
    },
  },
  batch: {
    title: "Sammelexport",
    projects: "Projekte",
    allProjects: "Alle Projekte",
    selection: "{{selectedCount}} von {{totalCount}} ausgewählt",
    start: "{{projectCount}} Projekte exportieren",
    empty: {
      title: "Noch nichts zu exportieren",
      message:
        "Scanne zuerst einen Ordner. Der Sammelexport packt dann die Protokolle mehrerer Projekte in eine ZIP-Datei.",
      action: "Zurück zu den Projekten",
    },
  },
};
