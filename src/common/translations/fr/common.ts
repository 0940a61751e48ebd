import type { common as english } from "../en/common";
import type { Translation } from "../types";

export const common: Translation<typeof english> = {
  appName: "Sheaf",
  back: "Retour",
  cancel: "Annuler",
  close: "Fermer",
  done: "Terminé",
  save: "Enregistrer",
  tryAgain: "Réessayer",
  search: "Rechercher",
  closeSearch: "Fermer la recherche",
  clearSearch: "Effacer la recherche",
  moreActions: "Plus d’actions",
  loading: "Chargement",
  failureTitle: "Cela n’a pas fonctionné",
  today: "Aujourd’hui",
  yesterday: "Hier",
  scanAgain: "Analyser à nouveau",
  fileCount_one: "{{count, number}} fichier",
  fileCount_other: "{{count, number}} fichiers",
};
