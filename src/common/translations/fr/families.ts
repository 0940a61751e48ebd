import type { families as english } from "../en/families";
import type { Translation } from "../types";

export const families: Translation<typeof english> = {
  title: "Familles",
  search: "Rechercher un nom",
  buildPlan: "Créer le plan",
  explanation:
    "Une famille réunit les versions d’un document. Vous gardez la meilleure, et les anciennes vont dans un dossier nommé Review une fois le plan confirmé.",
  keepPrefix: "Garder",
  stats: {
    families_one: "famille",
    families_other: "familles",
    olderFiles_one: "ancien fichier",
    olderFiles_other: "anciens fichiers",
    toMove: "à déplacer",
  },
  filter: {
    all: "Toutes {{count, number}}",
    lowConfidence: "Confiance faible {{count, number}}",
    edited: "Modifiées {{count, number}}",
    newFiles: "Nouveaux fichiers {{count, number}}",
    singleFiles: "Fichiers isolés {{count, number}}",
  },
  sort: {
    title: "Trier les familles",
    confidence: "Confiance",
    confidenceHint: "Les moins sûres d’abord",
    size: "Taille",
    sizeHint: "Le plus gros volume d’abord",
    name: "Nom",
    nameHint: "De A à Z, d’abord celles qui déplacent des fichiers",
  },
  confidence: {
    high: "Confiance élevée",
    medium: "Confiance moyenne",
    low: "Confiance faible",
  },
  badge: {
    changedByYou: "Modifié par vous",
    newFiles: "Nouveaux fichiers",
    singleFile: "Fichier isolé",
    bothKept: "Les deux sont gardés",
    allKept: "Les {{count, number}} sont gardés",
    inReview: "{{count, number}} dans Review",
  },
  role: {
    keep: "Garder",
    alsoKeep: "Garder aussi",
    toReview: "Vers Review",
    inReview: "Dans Review",
  },
  menu: {
    undo: "Annuler la dernière modification",
    history: "Historique",
    historyHint: "Voir les déplacements et restaurer",
    export: "Exporter l’audit",
    exportHint: "PDF, CSV ou JSON",
    scanAgainHint: "Vos modifications et l’historique sont conservés",
    skippedHint_one: "{{count, number}} élément n’a pas été lu",
    skippedHint_other: "{{count, number}} éléments n’ont pas été lus",
  },
  tidy: {
    title: "Rien à ranger",
    noVersions:
      "Aucun fichier de ce dossier ne semble être une version d’un autre.",
    allKept:
      "Chaque fichier reste à sa place. Ouvrez une famille pour changer cela.",
    inReview_one:
      "{{count, number}} ancien fichier est dans Review. Vous pouvez le restaurer à tout moment.",
    inReview_other:
      "{{count, number}} anciens fichiers sont dans Review. Vous pouvez les restaurer à tout moment.",
    viewHistory: "Voir l’historique",
  },
  noMatch: {
    title: "Aucune famille correspondante",
    query:
      "Rien ici ne contient « {{query}} » dans son nom. Essayez une recherche plus courte.",
    lowConfidence: "Aucune suggestion n’est incertaine.",
    edited: "Vous n’avez modifié aucune suggestion.",
    newFiles: "Vous avez vu tous les nouveaux fichiers.",
    showAll: "Afficher toutes les familles",
    showSingles_one: "Afficher {{count, number}} fichier isolé",
    showSingles_other: "Afficher {{count, number}} fichiers isolés",
    onlySingles:
      "Seuls des fichiers isolés correspondent, et ils sont masqués.",
  },
  newFiles: {
    title: "Nouveaux fichiers depuis vos modifications",
    listMessage_one:
      "{{count, number}} famille modifiée contient des fichiers nouveaux ou changés.",
    listMessage_other:
      "{{count, number}} familles modifiées contiennent des fichiers nouveaux ou changés.",
    detailMessage:
      "Vos choix précédents ne s’appliquent pas aux fichiers marqués comme nouveaux. Vérifiez ce qu’ils deviennent.",
    show: "Voir",
  },
  notDownloaded: {
    title_one: "{{count, number}} fichier n’est pas téléchargé",
    title_other: "{{count, number}} fichiers ne sont pas téléchargés",
    message:
      "Pour les inclure, téléchargez-les dans l’app Fichiers, puis relancez l’analyse.",
    show: "Voir lesquels",
  },
  skipped: {
    title: "Fichiers ignorés",
    message: "Sheaf ne les a pas lus et ne les déplace jamais.",
    section: "{{reason}} · {{count, number}}",
    emptyTitle: "Rien n’a été ignoré",
    emptyMessage: "La dernière analyse a lu tous les fichiers de ce dossier.",
  },
  detail: {
    title: "Famille",
    position: "Famille {{position, number}} sur {{total, number}}",
    previous: "Famille précédente",
    next: "Famille suivante",
    lead_one: "{{count, number}} point d’avance",
    lead_other: "{{count, number}} points d’avance",
    tie: "Égalité de points",
    otherVersions_one: "{{count, number}} autre version",
    otherVersions_other: "{{count, number}} autres versions",
    otherFiles_one: "{{count, number}} autre fichier",
    otherFiles_other: "{{count, number}} autres fichiers",
    inReview_one: "{{count, number}} fichier déjà dans Review",
    inReview_other: "{{count, number}} fichiers déjà dans Review",
    directoryCount_one: "Dans {{count, number}} dossier",
    directoryCount_other: "Dans {{count, number}} dossiers",
    goneTitle: "Cette famille n’existe plus",
    goneMessage: "Ses fichiers appartiennent désormais à d’autres familles.",
  },
  member: {
    score: "points",
    select: "Garder {{name}}",
    new: "nouveau",
    keptByYou: "votre choix",
    suggested: "suggestion de Sheaf",
    hasDuplicate: "a un doublon exact",
  },
  action: {
    confirm: "Cela me convient",
    setKeep: "Garder celui-ci",
    alsoKeep: "Garder aussi",
    stage: "Vers Review",
    open: "Ouvrir",
    restore: "Restaurer dans l’historique",
    moveToFamily: "Déplacer vers une autre famille",
    moveToFamilyHint: "Il va avec d’autres fichiers",
    split: "Séparer dans une nouvelle famille",
    splitHint: "C’est un document à part",
    keepOnlyOne: "Ce sont des versions : n’en garder qu’une",
    keepAll: "Tout garder",
    reset: "Revenir à la suggestion",
    undo: "Annuler",
    forFile: "{{action}} : {{name}}",
  },
  edited: {
    confirm: "Nouveaux fichiers confirmés",
    setKeep: "Ce fichier est gardé à la place",
    alsoKeep: "Ce fichier reste aussi",
    stage: "Ajouté au plan",
    moveToFamily: "Déplacé vers l’autre famille",
    split: "Séparé dans une nouvelle famille",
    keepOnlyOne: "Traités comme des versions",
    keepAll: "Tous les fichiers restent",
    reset: "Suggestion rétablie",
    keepDirectory: "Ce dossier reste intact",
    undone: "Modification annulée",
  },
  retention: {
    separateTitle: "Ces documents semblent distincts",
    cautionTitle: "Gardé par précaution",
    differentDirectory:
      "Ils sont dans des dossiers différents : chaque dossier garde le sien.",
    differentNumber:
      "Leurs noms diffèrent par un numéro : chacun reste à sa place.",
    differentDate:
      "Leurs noms diffèrent par une date : chacun reste à sa place.",
    differentFormat: "Leurs formats diffèrent : chaque format est gardé.",
    reviewerCopy:
      "Plusieurs personnes ou appareils ont pu les modifier : chaque copie est gardée.",
    differentName:
      "Leurs noms ne sont pas identiques : chacun reste à sa place.",
    signedCopy:
      "Une copie signée reste, sauf si vous l’envoyez vous-même vers Review.",
    laterVersion:
      "Un fichier porte une version ultérieure dans son nom : il reste aussi.",
    cleanCopy:
      "Le meilleur fichier est vide, annoté ou archivé : une copie propre reste aussi.",
    newerEdit: "Un fichier a été modifié plus récemment : il reste aussi.",
  },
  picker: {
    title: "Déplacer vers une famille",
    message:
      "Choisissez la famille de {{name}}. Le fichier reste dans son dossier.",
    emptyTitle: "Aucune autre famille",
    emptyMessage:
      "Revenez en arrière et séparez plutôt le fichier dans une nouvelle famille.",
  },
};
