import type { history as english } from "../en/history";
import type { Translation } from "../types";

export const history: Translation<typeof english> = {
  title: "Historique",
  search: "Rechercher un fichier ou dossier",
  onlyProblems: "À vérifier {{count, number}}",
  empty: {
    title: "Aucun déplacement",
    message:
      "Les fichiers déplacés vers Review apparaissent ici, pour que vous puissiez les remettre en place à tout moment.",
  },
  noMatch: {
    title: "Aucun fichier trouvé",
    message:
      "Aucun nom ni dossier ne contient «\u00a0{{query}}\u00a0». Essayez avec moins de mots.",
  },
  counts: {
    inReview: "{{count, number}} dans Review",
    restored_one: "{{count, number}} restauré",
    restored_other: "{{count, number}} restaurés",
    notMoved_one: "{{count, number}} non déplacé",
    notMoved_other: "{{count, number}} non déplacés",
    missing_one: "{{count, number}} introuvable",
    missing_other: "{{count, number}} introuvables",
    leftReview_one: "{{count, number}} sorti de Review",
    leftReview_other: "{{count, number}} sortis de Review",
  },
  status: {
    inReview: "Dans Review · de {{directory}}",
    restored: "Restauré dans {{directory}}",
    notMoved: "Non déplacé\u00a0: {{reason}}",
    pathUnavailable: "Restauration impossible – chemin indisponible",
    blocked: "Restauration impossible – {{reason}}",
    missing: "Introuvable dans Review",
    leftReview: "N’est plus dans Review",
  },
  remedy: {
    pathOccupied:
      "Un autre fichier occupe {{path}}. Renommez-le ou déplacez-le, puis réessayez. Les deux fichiers sont intacts.",
    parentMissing:
      "Le dossier {{path}} n’existe plus. Recréez-le, puis réessayez. Le fichier est intact dans Review.",
    missing:
      "Il a été déplacé ou supprimé hors de Sheaf. Remettez-le dans {{path}}, puis réessayez.",
    nameChanged:
      "Le fichier est intact. Redonnez-lui son nom dans votre app Fichiers, puis relancez l’analyse.",
    other:
      "Le fichier est intact dans Review. Vérifiez le dossier dans votre app Fichiers, puis réessayez.",
  },
  action: {
    restore: "Restaurer",
    retry: "Réessayer",
    restoreAll: "Tout restaurer",
    open: "Ouvrir",
    show: "Voir",
    forTarget: "{{action}}\u00a0: {{name}}",
  },
  details: {
    originalPath: "Emplacement d’origine",
    reviewPath: "Emplacement dans Review",
    plannedPath: "Emplacement prévu",
    supersededBy: "Fichier gardé",
  },
  confirmation: {
    title_one: "Restaurer {{count, number}} fichier\u00a0?",
    title_other: "Restaurer {{count, number}} fichiers\u00a0?",
    message:
      "Chaque fichier retrouve sa place et son nom d’origine. Rien n’est écrasé.",
    confirm_one: "Restaurer {{count, number}} fichier",
    confirm_other: "Restaurer {{count, number}} fichiers",
  },
  restoring: {
    title: "Restauration",
    progress: "Restauration de {{position, number}} sur {{total, number}}",
  },
  summary: {
    restored_one: "{{count, number}} fichier restauré",
    restored_other: "{{count, number}} fichiers restaurés",
    blocked_one: "{{count, number}} fichier n’a pas pu être restauré",
    blocked_other: "{{count, number}} fichiers n’ont pas pu être restaurés",
    stopped: "Arrêté",
  },
};
