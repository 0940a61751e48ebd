import type { exportScreens as english } from "../en/export";
import type { Translation } from "../types";

export const exportScreens: Translation<typeof english> = {
  title: "Exporter l’audit",
  start: "Exporter et partager",
  familyCount_one: "{{count, number}} famille",
  familyCount_other: "{{count, number}} familles",
  batchCount_one: "{{count, number}} lot",
  batchCount_other: "{{count, number}} lots",
  projectCount_one: "{{count, number}} projet",
  projectCount_other: "{{count, number}} projets",
  freeProjectNotice:
    "L’export utilise votre projet gratuit. Vous pourrez continuer à y travailler ; un autre nécessite Pro.",
  formats: {
    title: "Formats",
    pdf: "Un rapport à lire ou à imprimer",
    csv: "Une ligne par fichier, pour les tableurs",
    json: "Le détail, pour d’autres outils",
  },
  hints: {
    privacy: "Noms, tailles et déplacements, jamais le contenu.",
    noFormat: "Choisissez au moins un format.",
    noProject: "Choisissez au moins un projet.",
  },
  earlier: {
    title: "Exports précédents",
    shareAgain: "Partager à nouveau : {{date}}",
  },
  readTitle: "Lire sur ce téléphone",
  savedAudit: {
    title: "Ouvrir un audit enregistré",
    hint: "Choisissez un PDF dans vos fichiers",
  },
  preparing: "Collecte des données",
  writing: "Création du {{format}}",
  percentage: "{{percentage}} %",
  cancelled: "Export annulé. Rien n’a été enregistré.",
  backToFormats: "Retour aux formats",
  done: {
    title_one: "Votre audit est prêt",
    title_other: "Vos audits sont prêts",
    message:
      "Une copie reste dans Exports précédents jusqu’au retrait du projet.",
    shareAgain: "Partager à nouveau",
  },
  preview: {
    open: "Aperçu du PDF",
    hint: "Ne compte pas comme un export",
    titles: {
      saved: "Audit enregistré",
      project: "Aperçu du PDF",
    },
    preparing: "Préparation de l’aperçu",
    unreadable: {
      title: "Ce PDF ne s’ouvre pas",
      message:
        "Il est peut-être endommagé ou protégé par un mot de passe. Rien n’a été modifié. Choisissez un autre fichier ou exportez à nouveau l’audit.",
      action: "Retour à l’export",
    },
  },
  batch: {
    title: "Export groupé",
    projects: "Projets",
    allProjects: "Tous les projets",
    selection: "Sélection : {{selectedCount}} sur {{totalCount}}",
    start: "Exporter {{projectCount}} projets",
    empty: {
      title: "Rien à exporter pour l’instant",
      message:
        "Analysez d’abord un dossier. L’export groupé réunit ensuite les audits de plusieurs projets dans un seul zip.",
      action: "Retour aux projets",
    },
  },
};
