import type { scan as english } from "../en/scan";
import type { Translation } from "../types";

export const scan: Translation<typeof english> = {
  titles: {
    listing: "Recherche de vos fichiers",
    hashing: "Lecture de vos fichiers",
    grouping: "Regroupement des versions",
  },
  steps: {
    listing: "Trouver les fichiers",
    hashing: "Comparer les contenus",
    grouping: "Regrouper les versions",
  },
  filesFound_one: "fichier trouvé",
  filesFound_other: "fichiers trouvés",
  ofFiles_one: "sur {{count, number}} fichier",
  ofFiles_other: "sur {{count, number}} fichiers",
  nothingMoves: "L’analyse ne déplace rien",
  secondsLeft: "Encore {{seconds}} s",
  minutesLeft: "Encore {{minutes}} min",
  outcomes: {
    cancelled: "Analyse annulée",
    tooManyFiles: "Trop de fichiers",
    emptyDirectory: "Rien à analyser",
    accessLost: "Accès au dossier perdu",
    failed: "L’analyse s’est arrêtée",
  },
  cancelledMessage:
    "Rien n’a été déplacé ni modifié. Sheaf n’aura pas à relire les fichiers déjà lus.",
  resume: "Reprendre l’analyse",
  chooseOtherDirectory: "Choisir un autre dossier",
  showEarlierResult: "Voir le résultat précédent",
};
