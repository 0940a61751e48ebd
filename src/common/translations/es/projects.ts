import type { projects as english } from "../en/projects";
import type { Translation } from "../types";

export const projects: Translation<typeof english> = {
  title: "Proyectos",
  chooseDirectory: "Elegir una carpeta",
  newProject: "Nuevo proyecto",
  batchExport: "Exportación por lotes",
  settings: "Ajustes",
  files_one: "archivo",
  files_other: "archivos",
  inReview: "en Review",
  actionsFor: "Acciones para {{name}}",
  empty: {
    title: "Aún no hay proyectos",
    message:
      "Elige una carpeta llena de borradores, versiones finales y copias firmadas. Sheaf sugiere cuáles conservar.",
    neverDeletes: "Nunca borra",
    staysOnPhone: "No sale de tu teléfono",
    firstIsFree: "Tu primer proyecto es gratis.",
  },
  status: {
    draft: "Borrador",
    scanned: "Listo para revisar",
    planned: "Plan listo",
    applied: "Movido",
    exported: "Exportado",
  },
  menu: {
    rename: "Cambiar nombre",
    remove: "Quitar proyecto",
    removeHint: "Quita el registro, nunca tus archivos",
  },
  rename: {
    title: "Cambiar el nombre",
    message: "La carpeta conserva su nombre.",
    field: "Nombre del proyecto",
  },
  pickerHint: {
    title: "Antes de elegir",
    message:
      "Android no deja que las apps abran la propia carpeta Download ni todo el almacenamiento. Si tus archivos están en Download, ponlos en una subcarpeta y elígela.",
    confirm: "Continuar",
  },
  freeInProgress: {
    title: "Tu proyecto gratuito está en curso",
    continue: "Continuar con {{name}}",
    continueHint: "Sigue donde lo dejaste",
    replace: "Sustituirlo por otra carpeta",
    replaceHint: "Olvida su análisis y tus decisiones. No toca ningún archivo.",
    upgrade: "Conseguir Sheaf Pro",
    upgradeHint: "Consérvalo y añade los que quieras",
  },
  pickAgain: {
    title: "Vuelve a elegir «{{directoryName}}»",
    message:
      "El acceso de Sheaf a esta carpeta ha terminado. Tus archivos y decisiones están a salvo. Elige la misma carpeta para seguir.",
    choose: "Elegir carpeta",
    checking: "Comprobando…",
    decline: "Ahora no",
    mismatchTitle: "No es la misma carpeta",
  },
  recovery: {
    recovered: {
      title: "Se recuperó un movimiento interrumpido",
      message:
        "Sheaf se cerró mientras movía archivos en {{name}}. Los ha comprobado y el historial indica dónde está cada uno.",
      action: "Ver historial",
    },
    waiting: {
      title: "Se interrumpió un movimiento",
      message:
        "No se ha borrado nada. Vuelve a elegir la carpeta de {{name}} para que Sheaf compruebe dónde está cada archivo.",
      action: "Volver a elegir la carpeta",
    },
  },
};
