import type { upgrade as english } from "../en/upgrade";
import type { Translation } from "../types";

export const upgrade: Translation<typeof english> = {
  title: "Sheaf Pro",
  tagline: "Einmal zahlen. Kein Abo, kein Konto.",
  reasons: {
    projectLimit: "Weitere Projekte gibt es mit Pro",
    memory: "Das Gedächtnis gibt es mit Pro",
    batchExport: "Den Sammelexport gibt es mit Pro",
  },
  benefits: {
    projectLimit: {
      title: "Unbegrenzt Projekte",
      description: "Räume jeden Ordner auf",
    },
    memory: {
      title: "Gedächtnis",
      description: "Vorschläge lernen von dir",
    },
    batchExport: {
      title: "Sammelexport",
      description: "Mehrere Protokolle in einer ZIP-Datei",
    },
  },
  loadingPrice: "Preis wird geladen …",
  buy: "Für {{price}} kaufen",
  waitingForStore: "Warten auf den Store …",
  restore: "Käufe wiederherstellen",
  unlocked: "Sheaf Pro ist freigeschaltet. Danke!",
  notice: {
    pending:
      "Deine Zahlung steht noch aus. Pro wird freigeschaltet, sobald sie bestätigt ist.",
    nothingToRestore:
      "Kein Kauf gefunden. Prüfe, ob du mit dem Store-Konto angemeldet bist, das Pro gekauft hat.",
  },
  owned: {
    title: "Du hast Sheaf Pro",
    message: "Es gehört dir für immer. Danke!",
  },
};
