import type { history as english } from "../en/history";
import type { Translation } from "../types";

export const history: Translation<typeof english> = {
  title: "Historial",
  search: "Buscar archivos y carpetas",
  onlyProblems: "Requieren atención {{count, number}}",
  empty: {
    title: "Aún no hay movimientos",
    message:
      "Los archivos que muevas a Review aparecen aquí para que puedas devolverlos cuando quieras.",
  },
  noMatch: {
    title: "Ningún archivo coincide",
    message:
      "Nada contiene «{{query}}» en su nombre o carpeta. Prueba con menos palabras.",
  },
  counts: {
    inReview: "{{count, number}} en Review",
    restored_one: "{{count, number}} restaurado",
    restored_other: "{{count, number}} restaurados",
    notMoved_one: "{{count, number}} sin mover",
    notMoved_other: "{{count, number}} sin mover",
    missing_one: "{{count, number}} no encontrado",
    missing_other: "{{count, number}} no encontrados",
    leftReview_one: "{{count, number}} fuera de Review",
    leftReview_other: "{{count, number}} fuera de Review",
  },
  status: {
    inReview: "En Review · de {{directory}}",
    restored: "Restaurado en {{directory}}",
    notMoved: "No se movió: {{reason}}",
    pathUnavailable: "No se puede restaurar: ruta no disponible",
    blocked: "No se puede restaurar: {{reason}}",
    missing: "No se encuentra en Review",
    leftReview: "Ya no está en Review",
  },
  remedy: {
    pathOccupied:
      "Hay otro archivo en {{path}}. Cámbiale el nombre o muévelo y reinténtalo. Los dos están a salvo.",
    parentMissing:
      "La carpeta {{path}} ya no existe. Vuelve a crearla y reinténtalo. El archivo está a salvo en Review.",
    missing:
      "Se movió o se borró fuera de Sheaf. Devuélvelo a {{path}} y reinténtalo.",
    nameChanged:
      "El archivo está a salvo. Devuélvele su nombre en la app Archivos y vuelve a analizar.",
    other:
      "El archivo está a salvo en Review. Revisa la carpeta en la app Archivos y reinténtalo.",
  },
  action: {
    restore: "Restaurar",
    retry: "Reintentar",
    restoreAll: "Restaurar todo",
    open: "Abrir",
    show: "Ver",
    forTarget: "{{action}}: {{name}}",
  },
  details: {
    originalPath: "Ubicación original",
    reviewPath: "Ubicación en Review",
    plannedPath: "Ubicación prevista",
    supersededBy: "Se conservó en su lugar",
  },
  confirmation: {
    title_one: "¿Restaurar {{count, number}} archivo?",
    title_other: "¿Restaurar {{count, number}} archivos?",
    message:
      "Cada archivo vuelve a donde estaba, con su nombre original. No se sobrescribe nada.",
    confirm_one: "Restaurar {{count, number}} archivo",
    confirm_other: "Restaurar {{count, number}} archivos",
  },
  restoring: {
    title: "Restaurando",
    progress: "Restaurando {{position, number}} de {{total, number}}",
  },
  summary: {
    restored_one: "{{count, number}} archivo restaurado",
    restored_other: "{{count, number}} archivos restaurados",
    blocked_one: "No se pudo restaurar {{count, number}} archivo",
    blocked_other: "No se pudieron restaurar {{count, number}} archivos",
    stopped: "Detenido",
  },
};
