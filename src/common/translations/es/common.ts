import type { common as english } from "../en/common";
import type { Translation } from "../types";

export const common: Translation<typeof english> = {
  appName: "Sheaf",
  back: "Atrás",
  cancel: "Cancelar",
  close: "Cerrar",
  done: "Listo",
  save: "Guardar",
  tryAgain: "Reintentar",
  search: "Buscar",
  closeSearch: "Cerrar la búsqueda",
  clearSearch: "Borrar la búsqueda",
  moreActions: "Más acciones",
  loading: "Cargando",
  failureTitle: "No ha funcionado",
  today: "Hoy",
  yesterday: "Ayer",
  scanAgain: "Volver a analizar",
  fileCount_one: "{{count, number}} archivo",
  fileCount_other: "{{count, number}} archivos",
};
