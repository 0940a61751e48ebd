import type { plan as english } from "../en/plan";
import type { Translation } from "../types";

export const plan: Translation<typeof english> = {
  title: "Plan de rangement",
  onlyMoves: "À déplacer",
  disclaimer: "Ces suggestions ne sont pas une garantie.",
  confirmMove: "Confirmer le déplacement",
  totals: {
    moves_one: "à déplacer",
    moves_other: "à déplacer",
    size: "vers Review",
    kept_one: "reste",
    kept_other: "restent",
  },
  panes: {
    divider: "Largeur des deux volets",
    collapseAll: "Replier tous les dossiers",
    expandAll: "Déplier tous les dossiers",
  },
  file: {
    kept: "{{name}}, reste",
    moved: "{{name}}, va dans Review",
    renamed: "{{name}}, va dans Review sous le nom {{reviewName}}",
    existing: "{{name}}, déjà dans Review",
    existingNote: "Déjà ici",
    hint: "Ouvre sa famille",
  },
  directory: {
    label: "Dossier {{name}}, {{summary}}",
    moveCount: "{{count, number}} à déplacer",
    leftAlone: "Laissé tel quel",
    actions: "Actions pour le dossier {{name}}",
    leaveAlone: "Laisser ce dossier tel quel",
    leaveAloneHint_one: "Retire {{count, number}} fichier du plan",
    leaveAloneHint_other: "Retire {{count, number}} fichiers du plan",
  },
  empty: {
    title: "Rien à déplacer",
    message: "Tous les fichiers restent à leur place.",
    keptWhole_one:
      "{{count, number}} famille est gardée entière. Ouvrez-la pour envoyer vous-même un fichier dans Review.",
    keptWhole_other:
      "{{count, number}} familles sont gardées entières. Ouvrez-en une pour envoyer vous-même un fichier dans Review.",
    back: "Retour aux familles",
  },
  confirmation: {
    title_one: "Déplacer {{count, number}} fichier vers Review\u00a0?",
    title_other: "Déplacer {{count, number}} fichiers vers Review\u00a0?",
    message_one:
      "Il ira dans {{location}}. Rien n’est supprimé, et vous pourrez le restaurer depuis l’historique.",
    message_other:
      "Ils iront dans {{location}}. Rien n’est supprimé, et vous pourrez les restaurer depuis l’historique.",
    freeProject:
      "Cela utilise votre projet gratuit. Sa restauration et son export restent gratuits.",
    confirm_one: "Déplacer {{count, number}} fichier",
    confirm_other: "Déplacer {{count, number}} fichiers",
  },
  moving: {
    title: "Déplacement vers Review",
    checking: "Vérification de vos fichiers",
    note: "Chaque fichier est vérifié avant d’être déplacé.",
  },
  batch: {
    stop: "Arrêter",
    stopping: "Arrêt…",
    percentDone: "{{percent}}\u00a0% effectués",
    stopFirst:
      "Des fichiers sont en cours de déplacement. Touchez d’abord Arrêter.",
  },
  result: {
    moved_one: "{{count, number}} fichier déplacé",
    moved_other: "{{count, number}} fichiers déplacés",
    movedSize: "{{size}} déplacés vers {{location}}.",
    noneMoved: "Aucun fichier déplacé",
    noneMovedMessage: "Rien n’a été supprimé ni écrasé.",
    stopped: "Déplacement arrêté",
    stoppedMessage_one:
      "Dans Review\u00a0: {{movedCount, number}}. Il en reste {{count, number}} à déplacer.",
    stoppedMessage_other:
      "Dans Review\u00a0: {{movedCount, number}}. Il en reste {{count, number}} à déplacer.",
    failures_one: "{{count, number}} fichier n’a pas été déplacé",
    failures_other: "{{count, number}} fichiers n’ont pas été déplacés",
    continue: "Continuer",
    finishLater: "Terminer plus tard",
    showNewPlan: "Voir le nouveau plan",
    scanAgainHint: "Puis déplacez les fichiers restants",
    viewHistory: "Voir l’historique",
    recordHint: "Le détail pour chaque fichier",
    restoreHint: "Restaurez un fichier ou tous",
    export: "Exporter l’audit",
    exportHint: "Gardez une trace hors du téléphone",
  },
};
