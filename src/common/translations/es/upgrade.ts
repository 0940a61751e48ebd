import type { upgrade as english } from "../en/upgrade";
import type { Translation } from "../types";

export const upgrade: Translation<typeof english> = {
  title: "Sheaf Pro",
  tagline: "Un solo pago. Sin suscripción ni cuenta.",
  reasons: {
    projectLimit: "Otro proyecto requiere Pro",
    memory: "La memoria de decisiones requiere Pro",
    batchExport: "La exportación por lotes requiere Pro",
  },
  benefits: {
    projectLimit: {
      title: "Proyectos ilimitados",
      description: "Ordena todas tus carpetas",
    },
    memory: {
      title: "Memoria de decisiones",
      description: "Las sugerencias aprenden de ti",
    },
    batchExport: {
      title: "Exportación por lotes",
      description: "Varias auditorías en un zip",
    },
  },
  loadingPrice: "Consultando el precio…",
  buy: "Comprar por {{price}}",
  waitingForStore: "Esperando a la tienda…",
  restore: "Restaurar compras",
  unlocked: "Sheaf Pro está desbloqueado. ¡Gracias!",
  notice: {
    pending:
      "Tu pago está pendiente. Pro se desbloqueará solo cuando se apruebe.",
    nothingToRestore:
      "No hay nada que restaurar. Comprueba que usas la cuenta de la tienda con la que compraste Pro.",
  },
  owned: {
    title: "Tienes Sheaf Pro",
    message: "Es tuyo para siempre. ¡Gracias!",
  },
};
