import type { upgrade as english } from "../en/upgrade";
import type { Translation } from "../types";

export const upgrade: Translation<typeof english> = {
  title: "Sheaf Pro",
  tagline: "Un seul paiement. Sans abonnement ni compte.",
  reasons: {
    projectLimit: "Un autre projet nécessite Pro",
    memory: "La mémoire des choix nécessite Pro",
    batchExport: "L’export groupé nécessite Pro",
  },
  benefits: {
    projectLimit: {
      title: "Projets illimités",
      description: "Rangez tous vos dossiers",
    },
    memory: {
      title: "Mémoire des choix",
      description: "Les suggestions apprennent de vous",
    },
    batchExport: {
      title: "Export groupé",
      description: "Plusieurs audits dans un zip",
    },
  },
  loadingPrice: "Chargement du prix…",
  buy: "Acheter pour {{price}}",
  waitingForStore: "En attente de la boutique…",
  restore: "Restaurer les achats",
  unlocked: "Sheaf Pro est débloqué. Merci !",
  notice: {
    pending:
      "Votre paiement est en attente. Pro se débloquera dès qu’il sera approuvé.",
    nothingToRestore:
      "Aucun achat à restaurer. Vérifiez que vous utilisez le compte qui a acheté Pro.",
  },
  owned: {
    title: "Vous avez Sheaf Pro",
    message: "Il est à vous pour toujours. Merci !",
  },
};
