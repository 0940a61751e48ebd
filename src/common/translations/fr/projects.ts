import type { projects as english } from "../en/projects";
import type { Translation } from "../types";

export const projects: Translation<typeof english> = {
  title: "Projets",
  chooseDirectory: "Choisir un dossier",
  newProject: "Nouveau projet",
  batchExport: "Export groupé",
  settings: "Réglages",
  files_one: "fichier",
  files_other: "fichiers",
  inReview: "dans Review",
  actionsFor: "Actions pour {{name}}",
  empty: {
    title: "Pas encore de projet",
    message:
      "Choisissez un dossier plein de brouillons, de versions finales et de copies signées. Sheaf suggère lesquels garder.",
    neverDeletes: "Ne supprime jamais",
    staysOnPhone: "Reste sur votre téléphone",
    firstIsFree: "Votre premier projet est gratuit.",
  },
  status: {
    draft: "Brouillon",
    scanned: "Prêt à vérifier",
    planned: "Plan prêt",
    applied: "Déplacé",
    exported: "Exporté",
  },
  menu: {
    rename: "Renommer",
    remove: "Retirer le projet",
    removeHint: "Retire la fiche, jamais vos fichiers",
  },
  rename: {
    title: "Renommer le projet",
    message: "Le dossier garde son nom.",
    field: "Nom du projet",
  },
  pickerHint: {
    title: "Avant de choisir",
    message:
      "Android n’autorise pas les apps à ouvrir le dossier Download lui-même ni tout le stockage. Si vos fichiers s’y trouvent, placez-les dans un sous-dossier et choisissez-le.",
    confirm: "Continuer",
  },
  freeInProgress: {
    title: "Votre projet gratuit est en cours",
    continue: "Continuer {{name}}",
    continueHint: "Reprenez là où vous en étiez",
    replace: "Le remplacer par un autre dossier",
    replaceHint: "Oublie son analyse et vos choix. Aucun fichier n’est touché.",
    upgrade: "Obtenir Sheaf Pro",
    upgradeHint: "Gardez-le et ajoutez-en autant que vous voulez",
  },
  pickAgain: {
    title: "Choisissez à nouveau « {{directoryName}} »",
    message:
      "L’accès de Sheaf à ce dossier a pris fin. Vos fichiers et vos choix sont intacts. Choisissez le même dossier pour continuer.",
    choose: "Choisir le dossier",
    checking: "Vérification…",
    decline: "Plus tard",
    mismatchTitle: "Ce n’est pas le même dossier",
  },
  recovery: {
    recovered: {
      title: "Un déplacement interrompu a été vérifié",
      message:
        "Sheaf s’est fermé en déplaçant des fichiers de {{name}}. Il les a vérifiés, et l’historique indique où se trouve chacun.",
      action: "Voir l’historique",
    },
    waiting: {
      title: "Un déplacement a été interrompu",
      message:
        "Rien n’a été supprimé. Choisissez à nouveau le dossier de {{name}} pour que Sheaf vérifie où se trouve chaque fichier.",
      action: "Choisir à nouveau le dossier",
    },
  },
};
