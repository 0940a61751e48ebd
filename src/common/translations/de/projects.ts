import type { projects as english } from "../en/projects";
import type { Translation } from "../types";

export const projects: Translation<typeof english> = {
  title: "Projekte",
  chooseDirectory: "Ordner wählen",
  newProject: "Neues Projekt",
  batchExport: "Sammelexport",
  settings: "Einstellungen",
  files_one: "Datei",
  files_other: "Dateien",
  inReview: "in Review",
  actionsFor: "Aktionen für {{name}}",
  empty: {
    title: "Noch keine Projekte",
    message:
      "Wähle einen Ordner voller Entwürfe, Endfassungen und unterschriebener Kopien. Sheaf schlägt vor, welche bleiben.",
    neverDeletes: "Löscht nie",
    staysOnPhone: "Bleibt auf dem Telefon",
    firstIsFree: "Dein erstes Projekt ist kostenlos.",
  },
  status: {
    draft: "Entwurf",
    scanned: "Bereit zur Prüfung",
    planned: "Plan bereit",
    applied: "Verschoben",
    exported: "Exportiert",
  },
  menu: {
    rename: "Umbenennen",
    remove: "Projekt entfernen",
    removeHint: "Entfernt den Eintrag, nie deine Dateien",
  },
  rename: {
    title: "Projekt umbenennen",
    message: "Der Ordner behält seinen Namen.",
    field: "Projektname",
  },
  pickerHint: {
    title: "Bevor du wählst",
    message:
      "Android lässt Apps weder den Ordner Download selbst noch den ganzen Speicher öffnen. Liegen deine Dateien in Download, lege sie in einen Unterordner und wähle diesen.",
    confirm: "Weiter",
  },
  freeInProgress: {
    title: "Dein kostenloses Projekt läuft noch",
    continue: "{{name}} fortsetzen",
    continueHint: "Mach weiter, wo du aufgehört hast",
    replace: "Durch anderen Ordner ersetzen",
    replaceHint: "Verwirft Scan und Auswahl. Keine Datei wird angerührt.",
    upgrade: "Sheaf Pro holen",
    upgradeHint: "Behalte es und füge beliebig viele hinzu",
  },
  pickAgain: {
    title: "Wähle „{{directoryName}}“ erneut",
    message:
      "Sheaf hat keinen Zugriff mehr auf diesen Ordner. Deine Dateien und deine Auswahl sind sicher. Wähle denselben Ordner, um weiterzumachen.",
    choose: "Ordner wählen",
    checking: "Wird geprüft …",
    decline: "Nicht jetzt",
    mismatchTitle: "Nicht derselbe Ordner",
  },
  recovery: {
    recovered: {
      title: "Unterbrochenes Verschieben geklärt",
      message:
        "Sheaf wurde beim Verschieben in {{name}} beendet. Die Dateien sind geprüft, und der Verlauf zeigt, wo jede liegt.",
      action: "Verlauf ansehen",
    },
    waiting: {
      title: "Ein Verschieben wurde unterbrochen",
      message:
        "Nichts wurde gelöscht. Wähle den Ordner von {{name}} erneut, damit Sheaf prüfen kann, wo jede Datei liegt.",
      action: "Ordner erneut wählen",
    },
  },
};
