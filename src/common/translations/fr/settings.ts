import type { settings as english } from "../en/settings";
import type { Translation } from "../types";

export const settings: Translation<typeof english> = {
  title: "Réglages",
  general: "Général",
  version: "Sheaf {{version}}",
  memory: {
    section: "Mémoire des choix",
    title: "Apprendre de mes choix",
    locked: "Inclus dans Sheaf Pro",
    on: "Reste sur ce téléphone",
    off: "Désactivée. Rien n’est appris ni utilisé.",
    empty:
      "Rien d’appris pour l’instant. Modifiez une suggestion, et vos préférences apparaîtront ici.",
    loadFailed: "Vos préférences n’ont pas pu être lues.",
    markers: {
      signed: "signé",
      executed: "conclu",
      approved: "approuvé",
      final: "final",
      draft: "brouillon",
      copy: "copie",
      old: "ancien",
      revised: "révisé",
      updated: "mis à jour",
      clean: "propre",
      redline: "comparé",
      tracked: "avec modifications",
      comments: "commentaires",
      unsigned: "non signé",
      unapproved: "non approuvé",
      unfinished: "inachevé",
    },
  },
  clearMemory: {
    title: "Effacer la mémoire",
    hint: "Oublier tout ce qui a été appris",
    question: "Effacer la mémoire ?",
    message:
      "La prochaine analyse se fera sans vos préférences apprises. Vos choix restent, mais ne pourront plus être annulés.",
    confirm: "Effacer",
    done: "Mémoire effacée",
  },
  language: {
    title: "Langue",
    system: "Comme le téléphone",
  },
  appearance: {
    title: "Apparence",
    system: "Comme le téléphone",
    light: "Claire",
    dark: "Sombre",
  },
  removeProject: {
    title: "Retirer un projet",
    hint: "Retire la fiche, jamais vos fichiers",
    empty: "Vous n’avez aucun projet",
    choose: "Quel projet retirer ?",
    reviewCount: "{{count, number}} dans Review",
    question: "Retirer « {{name}} » ?",
    message:
      "Sheaf oublie l’analyse, les choix, l’historique et les exports de ce projet. Vos fichiers restent à leur place.",
    stagedMessage_one:
      "{{count, number}} fichier est encore dans Review. Il y reste, mais Sheaf oublie l’historique et ne pourra plus le restaurer.",
    stagedMessage_other:
      "{{count, number}} fichiers sont encore dans Review. Ils y restent, mais Sheaf oublie l’historique et ne pourra plus les restaurer.",
    freeProjectUsed: "Cela ne renouvelle pas votre projet gratuit.",
    restoreFirst: "Restaurer d’abord",
    exportFirst: "Exporter d’abord",
    confirm: "Retirer",
    done: "Projet retiré. Vos fichiers sont intacts.",
  },
  purchase: {
    section: "Achat",
    offer: "Un paiement, pour toujours",
    owned: "Débloqué pour toujours",
    restoreHint: "Si vous avez déjà acheté Pro",
  },
  privacy: {
    section: "Confidentialité",
    note: "Sheaf n’ouvre que le dossier que vous choisissez. Rien sur vos fichiers ne quitte ce téléphone, sauf si vous partagez un export. Sans compte, publicité ni suivi.",
  },
};
