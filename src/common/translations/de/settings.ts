import type { settings as english } from "../en/settings";
import type { Translation } from "../types";

export const settings: Translation<typeof english> = {
  title: "Einstellungen",
  general: "Allgemein",
  version: "Sheaf {{version}}",
  memory: {
    section: "Gedächtnis",
    title: "Aus meiner Auswahl lernen",
    locked: "Teil von Sheaf Pro",
    on: "Bleibt auf dem Telefon",
    off: "Aus. Lernt und nutzt nichts.",
    empty:
      "Noch nichts gelernt. Ändere einen Vorschlag, dann erscheinen hier deine Vorlieben.",
    loadFailed: "Deine Vorlieben konnten nicht gelesen werden.",
    markers: {
      signed: "unterschrieben",
      executed: "ausgefertigt",
      approved: "genehmigt",
      final: "final",
      draft: "Entwurf",
      copy: "Kopie",
      old: "alt",
      revised: "überarbeitet",
      updated: "aktualisiert",
      clean: "Reinfassung",
      redline: "Vergleichsfassung",
      tracked: "mit Änderungen",
      comments: "Kommentare",
      unsigned: "nicht unterschrieben",
      unapproved: "nicht genehmigt",
      unfinished: "unfertig",
    },
  },
  clearMemory: {
    title: "Gedächtnis leeren",
    hint: "Alles Gelernte vergessen",
    question: "Gedächtnis leeren?",
    message:
      "Der nächste Scan beginnt ohne deine gelernten Vorlieben. Deine bisherige Auswahl bleibt, lässt sich aber nicht mehr rückgängig machen.",
    confirm: "Leeren",
    done: "Gedächtnis geleert",
  },
  language: {
    title: "Sprache",
    system: "Wie auf dem Telefon",
  },
  appearance: {
    title: "Darstellung",
    system: "Wie auf dem Telefon",
    light: "Hell",
    dark: "Dunkel",
  },
  removeProject: {
    title: "Projekt entfernen",
    hint: "Entfernt den Eintrag, nie deine Dateien",
    empty: "Du hast keine Projekte",
    choose: "Welches Projekt entfernen?",
    reviewCount: "{{count, number}} in Review",
    question: "„{{name}}“ entfernen?",
    message:
      "Sheaf vergisst Scan, Auswahl, Verlauf und Exporte dieses Projekts. Deine Dateien bleiben, wo sie sind.",
    stagedMessage_one:
      "{{count, number}} Datei liegt noch in Review. Sie bleibt dort, aber Sheaf vergisst den Verlauf und kann sie nicht mehr zurückholen.",
    stagedMessage_other:
      "{{count, number}} Dateien liegen noch in Review. Sie bleiben dort, aber Sheaf vergisst den Verlauf und kann sie nicht mehr zurückholen.",
    freeProjectUsed: "Du erhältst kein neues kostenloses Projekt.",
    restoreFirst: "Erst zurückholen",
    exportFirst: "Erst exportieren",
    confirm: "Entfernen",
    done: "Projekt entfernt. Deine Dateien sind unverändert.",
  },
  purchase: {
    section: "Kauf",
    offer: "Einmal zahlen, immer nutzen",
    owned: "Für immer freigeschaltet",
    restoreHint: "Wenn du Pro schon gekauft hast",
  },
  privacy: {
    section: "Datenschutz",
    note: "Sheaf öffnet nur den Ordner, den du wählst. Nichts über deine Dateien verlässt dieses Telefon, außer du teilst einen Export. Kein Konto, keine Werbung, kein Tracking.",
  },
};
