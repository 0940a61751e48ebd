import type { plan as english } from "../en/plan";
import type { Translation } from "../types";

export const plan: Translation<typeof english> = {
  title: "Plan de limpieza",
  onlyMoves: "Solo cambios",
  disclaimer: "Las sugerencias orientan, no son una garantía.",
  confirmMove: "Confirmar el movimiento",
  totals: {
    moves_one: "por mover",
    moves_other: "por mover",
    size: "a Review",
    kept_one: "se queda",
    kept_other: "se quedan",
  },
  panes: {
    divider: "Ancho de los dos paneles",
    collapseAll: "Contraer todas las carpetas",
    expandAll: "Expandir todas las carpetas",
  },
  file: {
    kept: "{{name}}, se queda",
    moved: "{{name}}, se mueve a Review",
    renamed: "{{name}}, se mueve a Review como {{reviewName}}",
    existing: "{{name}}, ya está en Review",
    existingNote: "Ya está aquí",
    hint: "Abre su familia",
  },
  directory: {
    label: "Carpeta {{name}}, {{summary}}",
    moveCount: "{{count, number}} por mover",
    leftAlone: "Sin tocar",
    actions: "Acciones para la carpeta {{name}}",
    leaveAlone: "No tocar esta carpeta",
    leaveAloneHint_one: "Quita {{count, number}} archivo del plan",
    leaveAloneHint_other: "Quita {{count, number}} archivos del plan",
  },
  empty: {
    title: "Nada que mover",
    message: "Todos los archivos se quedan donde están.",
    keptWhole_one:
      "{{count, number}} familia se conserva entera. Ábrela para enviar tú un archivo a Review.",
    keptWhole_other:
      "{{count, number}} familias se conservan enteras. Abre una para enviar tú un archivo a Review.",
    back: "Volver a las familias",
  },
  confirmation: {
    title_one: "¿Mover {{count, number}} archivo a Review?",
    title_other: "¿Mover {{count, number}} archivos a Review?",
    message_one:
      "Irá a {{location}}. No se borra nada y puedes restaurarlo desde el historial.",
    message_other:
      "Irán a {{location}}. No se borra nada y puedes restaurarlos desde el historial.",
    freeProject:
      "Esto usa tu proyecto gratuito. Restaurarlo y exportarlo sigue siendo gratis.",
    confirm_one: "Mover {{count, number}} archivo",
    confirm_other: "Mover {{count, number}} archivos",
  },
  moving: {
    title: "Moviendo a Review",
    checking: "Comprobando tus archivos",
    note: "Cada archivo se comprueba antes de moverlo.",
  },
  batch: {
    stop: "Detener",
    stopping: "Deteniendo…",
    percentDone: "{{percent}}\u00a0% completado",
    stopFirst: "Aún se están moviendo archivos. Toca Detener antes de salir.",
  },
  result: {
    moved_one: "{{count, number}} archivo movido",
    moved_other: "{{count, number}} archivos movidos",
    movedSize: "Se han movido {{size}} a {{location}}.",
    noneMoved: "No se movió nada",
    noneMovedMessage: "No se ha borrado ni sobrescrito nada.",
    stopped: "Movimiento detenido",
    stoppedMessage_one:
      "En Review: {{movedCount, number}}. Queda {{count, number}} por mover.",
    stoppedMessage_other:
      "En Review: {{movedCount, number}}. Quedan {{count, number}} por mover.",
    failures_one: "{{count, number}} archivo no se movió",
    failures_other: "{{count, number}} archivos no se movieron",
    continue: "Continuar",
    finishLater: "Terminar más tarde",
    showNewPlan: "Ver el nuevo plan",
    scanAgainHint: "Y mueve después los que quedaron",
    viewHistory: "Ver historial",
    recordHint: "Mira qué pasó con cada archivo",
    restoreHint: "Restaura un archivo o todos",
    export: "Exportar auditoría",
    exportHint: "Guarda un registro fuera del teléfono",
  },
};
