import type { audit as english } from "../en/audit";
import type { Translation } from "../types";

export const audit: Translation<typeof english> = {
  title: "Aufräumprotokoll",
  fileNamePrefix: "Protokoll",
  batchFileNamePrefix: "Sheaf-Protokolle",
  disclaimerTitle: "Vorschläge sind keine Garantie",
  disclaimer:
    "Die Vorschläge von Sheaf sind nur eine Hilfe und garantieren nicht, welche Datei maßgeblich ist. Sie beruhen auf Dateinamen, Datum, Größe und Fingerabdruck, nicht auf dem Inhalt eines Dokuments. Eine Datei wird erst nach Bestätigung des Plans verschoben, und keine Datei wird je gelöscht.",
  facts: {
    directory: "Ordner",
    scannedAt: "Letzter Scan",
    notScanned: "Nicht gescannt",
    generatedAt: "Bericht erstellt",
    timeZone: "Zeitzone",
    records: "Erfasst",
    recordCounts:
      "Familien: {{families}} · Korrekturen: {{corrections}} · Verlaufseinträge: {{moves}} · Übersprungen: {{skipped}}",
  },
  figures: {
    total: "Dateien",
    kept: "Behalten",
    inReview: "In Review",
    plannedToMove: "Zum Verschieben",
    missing: "Fehlend",
  },
  notesTitle: "So ist dieser Bericht zu lesen",
  notes: {
    roles: {
      label: "Familien und Rollen",
      text: "Eine Familie enthält Dateien, die wie Versionen eines Dokuments aussehen. Dateien mit „Behalten“ und „Auch behalten“ bleiben, wo sie sind. Eine Datei mit „Aussortiert“ ist durch eine behaltene ersetzt; bis sie verschoben ist, steht dort „Verschieben geplant“.",
    },
    review: {
      label: "Der Ordner Review",
      text: "Review liegt im Ordner und spiegelt die ursprünglichen Pfade: Verträge/Entwurf.docx kommt nach Review/Verträge/Entwurf.docx. Ohne Sheaf lässt sich eine Datei zurückholen, indem man sie an den im Verlauf genannten Pfad zurücklegt.",
    },
    scores: {
      label: "Punkte",
      text: "Die Punkte der Gründe ergeben die Punktzahl einer Datei; die höchste wird zum Behalten vorgeschlagen. Die Sicherheit ist ab 20 Punkten Vorsprung hoch, von 8 bis 19 mittel und unter 8 niedrig.",
    },
    hashes: {
      label: "Fingerabdrücke",
      text: "Die 64 Zeichen unter einem Pfad sind der SHA-256-Hash der Datei beim Scan. Gleiche Hashes bedeuten gleichen Inhalt.",
    },
    names: {
      label: "Namen",
      text: "Ein Zeichen, das dieser Bericht nicht drucken kann, erscheint als Unicode-Codepunkt, etwa [U+1F600]. Der JSON-Export enthält jeden Namen unverändert.",
    },
  },
  contentsTitle: "Inhalt",
  continued: "Fortsetzung",
  pageNumber: "Seite {{pageNumber}} von {{pageCount}}",
  families: {
    title: "Versionsfamilien",
    description:
      "Jede Datei mit ursprünglichem Pfad, Größe, Änderungsdatum und den Gründen für ihre Rolle.",
  },
  otherFiles: {
    title: "Weitere Dateien",
    description: "Dateien, zu denen keine andere Version erfasst ist.",
  },
  corrections: {
    title: "Korrekturen",
    description:
      "Jede manuelle Änderung an den Vorschlägen, die älteste zuerst.",
    insteadOf: "statt {{path}}",
    undone: "rückgängig gemacht {{time}}",
  },
  history: {
    title: "Verlauf der Verschiebungen",
    description:
      "Jedes Verschieben und Zurückholen, das älteste zuerst, auch die fehlgeschlagenen.",
    batch: "Durchgang {{number}}",
  },
  skipped: {
    title: "Übersprungene Dateien",
    description: "Diese Dateien und Ordner hat der letzte Scan nicht gelesen.",
  },
  labels: {
    columns: {
      file: "Datei und SHA-256",
      sizeAndDate: "Byte, Datum",
      size: "Größe in Byte",
      score: "Punkte",
      reasons: "Gründe",
      status: "Rolle und Status",
      time: "Zeit",
      paths: "Ursprünglicher Pfad, Pfad in Review und SHA-256",
      result: "Ergebnis",
      change: "Änderung",
      subject: "Datei, Familie oder Ordner",
      path: "Pfad",
      reason: "Grund",
    },
    roles: {
      keep: "Behalten",
      "also-keep": "Auch behalten",
      staged: "Aussortiert",
    },
    moveStates: {
      moved: "verschoben",
      restored: "zurückgeholt",
      failed: "nicht verschoben",
      restoreBlocked: "Zurückholen blockiert",
    },
    plannedToMove: "Verschieben geplant",
    missing: "fehlt",
    confidence: {
      high: "hohe Sicherheit",
      medium: "mittlere Sicherheit",
      low: "niedrige Sicherheit",
    },
    userEdited: "manuell geändert",
    keptBecause: "behalten:",
    supersededByKeep: "durch behaltene ersetzt",
    supersededBy: "ersetzt durch",
    suggestedKeep: "Vorschlag von Sheaf",
    userChoice: "Rolle manuell gewählt",
    removedSubject: "Nicht mehr im Projekt",
    corrections: {
      setKeep: "Zum Behalten gewählt",
      alsoKeep: "Als „Auch behalten“ markiert",
      stage: "Für Review aussortiert",
      moveToFamily: "Anderer Familie zugeordnet",
      split: "In neue Familie abgetrennt",
      keepOnlyOne: "Nur eine Version behalten",
      confirm: "Neue Dateien bestätigt",
      keepAll: "Alle Dateien behalten",
      reset: "Auf Vorschlag zurückgesetzt",
      keepDirectory: "Ordner unverändert gelassen",
    },
  },
};
