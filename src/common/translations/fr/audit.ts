import type { audit as english } from "../en/audit";
import type { Translation } from "../types";

export const audit: Translation<typeof english> = {
  title: "Audit de rangement",
  fileNamePrefix: "Audit",
  batchFileNamePrefix: "Audits Sheaf",
  disclaimerTitle: "Les suggestions ne sont pas une garantie",
  disclaimer:
    "Les suggestions de Sheaf ne sont qu’une aide et ne garantissent pas quel fichier fait foi. Elles reposent sur les noms, les dates, les tailles et les empreintes, et non sur le contenu des documents. Un fichier n’est déplacé qu’après confirmation du plan par l’utilisateur, et aucun n’est jamais supprimé.",
  facts: {
    directory: "Dossier",
    scannedAt: "Dernière analyse",
    notScanned: "Non analysé",
    generatedAt: "Rapport créé",
    timeZone: "Fuseau horaire",
    records: "Enregistré",
    recordCounts:
      "Familles : {{families}} · Corrections : {{corrections}} · Déplacements : {{moves}} · Ignorés : {{skipped}}",
  },
  figures: {
    total: "Fichiers",
    kept: "Conservés",
    inReview: "Dans Review",
    plannedToMove: "À déplacer",
    missing: "Manquants",
  },
  notesTitle: "Comment lire ce rapport",
  notes: {
    roles: {
      label: "Familles et rôles",
      text: "Une famille réunit des fichiers qui semblent être les versions d’un document. Les fichiers « Garder » et « Garder aussi » restent en place. Un fichier « Écarté » est remplacé par un fichier conservé, et reste en « déplacement prévu » tant qu’il n’a pas été déplacé.",
    },
    review: {
      label: "Le dossier Review",
      text: "Review se trouve dans le dossier et reproduit les chemins d’origine : Baux/brouillon.docx devient Review/Baux/brouillon.docx. Pour restaurer un fichier sans Sheaf, replacez-le au chemin d’origine indiqué dans l’historique.",
    },
    scores: {
      label: "Scores",
      text: "Les points des motifs forment le score d’un fichier, et le meilleur score est suggéré à la conservation. La confiance est élevée à partir de 20 points d’avance, moyenne de 8 à 19 et faible en dessous de 8.",
    },
    hashes: {
      label: "Empreintes",
      text: "Les 64 caractères sous un chemin sont le hachage SHA-256 du fichier lors de l’analyse. Deux hachages égaux signifient un contenu identique.",
    },
    names: {
      label: "Noms",
      text: "Un caractère que ce rapport ne peut pas imprimer apparaît sous forme de point de code Unicode, par exemple [U+1F600]. L’export JSON contient chaque nom à l’identique.",
    },
  },
  contentsTitle: "Sommaire",
  continued: "suite",
  pageNumber: "Page {{pageNumber}} sur {{pageCount}}",
  families: {
    title: "Familles de versions",
    description:
      "Chaque fichier avec son chemin d’origine, sa taille, sa date de modification et les motifs de son rôle.",
  },
  otherFiles: {
    title: "Autres fichiers",
    description: "Fichiers sans autre version enregistrée.",
  },
  corrections: {
    title: "Corrections",
    description:
      "Toutes les modifications apportées aux suggestions par l’utilisateur, de la plus ancienne à la plus récente.",
    insteadOf: "au lieu de {{path}}",
    undone: "annulé le {{time}}",
  },
  history: {
    title: "Historique des déplacements",
    description:
      "Tous les déplacements et restaurations, du plus ancien au plus récent, y compris ceux qui ont échoué.",
    batch: "Lot {{number}}",
  },
  skipped: {
    title: "Fichiers ignorés",
    description: "La dernière analyse n’a pas lu ces fichiers et dossiers.",
  },
  labels: {
    columns: {
      file: "Fichier et SHA-256",
      sizeAndDate: "Octets, date",
      size: "Taille (octets)",
      score: "Score",
      reasons: "Motifs",
      status: "Rôle et état",
      time: "Date et heure",
      paths: "Chemin d’origine, chemin dans Review et SHA-256",
      result: "Résultat",
      change: "Modification",
      subject: "Fichier, famille ou dossier",
      path: "Chemin",
      reason: "Motif",
    },
    roles: {
      keep: "Garder",
      "also-keep": "Garder aussi",
      staged: "Écarté",
    },
    moveStates: {
      moved: "déplacé dans Review",
      restored: "restauré",
      failed: "échec du déplacement",
      restoreBlocked: "restauration bloquée",
    },
    plannedToMove: "déplacement prévu",
    missing: "manquant",
    confidence: {
      high: "confiance élevée",
      medium: "confiance moyenne",
      low: "confiance faible",
    },
    userEdited: "modifiée par l’utilisateur",
    keptBecause: "conservé :",
    supersededByKeep: "remplacé par le conservé",
    supersededBy: "remplacé par",
    suggestedKeep: "suggestion de Sheaf",
    userChoice: "rôle choisi par l’utilisateur",
    removedSubject: "N’est plus dans le projet",
    corrections: {
      setKeep: "Choisi pour être conservé",
      alsoKeep: "Conservé aussi",
      stage: "Écarté pour Review",
      moveToFamily: "Déplacé dans une autre famille",
      split: "Séparé dans une nouvelle famille",
      keepOnlyOne: "Une seule version conservée",
      confirm: "Nouveaux fichiers confirmés",
      keepAll: "Tous les fichiers conservés",
      reset: "Suggestion rétablie",
      keepDirectory: "Dossier laissé tel quel",
    },
  },
};
