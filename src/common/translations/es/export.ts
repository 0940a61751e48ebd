import type { exportScreens as english } from "../en/export";
import type { Translation } from "../types";

export const exportScreens: Translation<typeof english> = {
  title: "Exportar auditoría",
  start: "Exportar y compartir",
  familyCount_one: "{{count, number}} familia",
  familyCount_other: "{{count, number}} familias",
  batchCount_one: "{{count, number}} lote",
  batchCount_other: "{{count, number}} lotes",
  projectCount_one: "{{count, number}} proyecto",
  projectCount_other: "{{count, number}} proyectos",
  freeProjectNotice:
    "Al exportar usas tu proyecto gratuito. Podrás seguir usándolo; para otro necesitas Pro.",
  formats: {
    title: "Formatos",
    pdf: "Un informe para leer o imprimir",
    csv: "Una tabla para hojas de cálculo",
    json: "El registro completo, para otras apps",
  },
  hints: {
    privacy: "Nombres, tamaños y movimientos, sin contenido.",
    noFormat: "Elige al menos un formato.",
    noProject: "Elige al menos un proyecto.",
  },
  earlier: {
    title: "Exportaciones anteriores",
    shareAgain: "Compartir de nuevo: {{date}}",
  },
  readTitle: "Leer en este teléfono",
  savedAudit: {
    title: "Abrir una auditoría guardada",
    hint: "Elige un PDF de tus archivos",
  },
  preparing: "Reuniendo los registros",
  writing: "Creando el {{format}}",
  percentage: "{{percentage}} %",
  cancelled: "Exportación cancelada. No se ha guardado nada.",
  backToFormats: "Volver a los formatos",
  done: {
    title_one: "Tu auditoría está lista",
    title_other: "Tus auditorías están listas",
    message:
      "Queda una copia en Exportaciones anteriores hasta que quites el proyecto.",
    shareAgain: "Compartir de nuevo",
  },
  preview: {
    open: "Vista previa del PDF",
    hint: "No cuenta como exportación",
    titles: {
      saved: "Auditoría guardada",
      project: "Vista previa del PDF",
    },
    preparing: "Preparando la vista previa",
    unreadable: {
      title: "Este PDF no se abre",
      message:
        "Puede estar dañado o protegido con contraseña. No se ha cambiado nada. Elige otro archivo o exporta de nuevo la auditoría.",
      action: "Volver a Exportar",
    },
  },
  batch: {
    title: "Exportación por lotes",
    projects: "Proyectos",
    allProjects: "Todos los proyectos",
    selection: "Selección: {{selectedCount}} de {{totalCount}}",
    start: "Exportar {{projectCount}} proyectos",
    empty: {
      title: "Aún no hay nada que exportar",
      message:
        "Analiza primero una carpeta. Después podrás reunir las auditorías de varios proyectos en un solo zip.",
      action: "Volver a los proyectos",
    },
  },
};
