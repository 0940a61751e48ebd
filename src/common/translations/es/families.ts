import type { families as english } from "../en/families";
import type { Translation } from "../types";

export const families: Translation<typeof english> = {
  title: "Familias",
  search: "Buscar por nombre",
  buildPlan: "Crear plan",
  explanation:
    "Una familia reúne las versiones de un documento. Conservas la mejor y las anteriores van a una carpeta llamada Review cuando confirmas el plan.",
  keepPrefix: "Conservar",
  stats: {
    families_one: "familia",
    families_other: "familias",
    olderFiles_one: "anterior",
    olderFiles_other: "anteriores",
    toMove: "por mover",
  },
  filter: {
    all: "Todas {{count, number}}",
    lowConfidence: "Confianza baja {{count, number}}",
    edited: "Editadas {{count, number}}",
    newFiles: "Con archivos nuevos {{count, number}}",
    singleFiles: "Archivos sueltos {{count, number}}",
  },
  sort: {
    title: "Ordenar familias",
    confidence: "Confianza",
    confidenceHint: "Primero las más dudosas",
    size: "Tamaño",
    sizeHint: "Primero las que más mueven",
    name: "Nombre",
    nameHint: "De la A a la Z, primero las que mueven archivos",
  },
  confidence: {
    high: "Confianza alta",
    medium: "Confianza media",
    low: "Confianza baja",
  },
  badge: {
    changedByYou: "Cambiado por ti",
    newFiles: "Archivos nuevos",
    singleFile: "Archivo suelto",
    bothKept: "Se conservan ambos",
    allKept: "Se conservan los {{count, number}}",
    inReview: "{{count, number}} en Review",
  },
  role: {
    keep: "Conservar",
    alsoKeep: "Conservar también",
    toReview: "A Review",
    inReview: "En Review",
  },
  menu: {
    undo: "Deshacer el último cambio",
    history: "Historial",
    historyHint: "Ver lo movido y restaurar archivos",
    export: "Exportar auditoría",
    exportHint: "PDF, CSV o JSON",
    scanAgainHint: "Tus cambios y el historial se conservan",
    skippedHint_one: "{{count, number}} elemento no se leyó",
    skippedHint_other: "{{count, number}} elementos no se leyeron",
  },
  tidy: {
    title: "Todo en orden",
    noVersions: "Ningún archivo de esta carpeta parece una versión de otro.",
    allKept:
      "Todos los archivos se quedan donde están. Abre una familia para cambiarlo.",
    inReview_one:
      "Hay {{count, number}} archivo anterior en Review. Puedes restaurarlo cuando quieras.",
    inReview_other:
      "Hay {{count, number}} archivos anteriores en Review. Puedes restaurarlos cuando quieras.",
    viewHistory: "Ver historial",
  },
  noMatch: {
    title: "Ninguna familia coincide",
    query:
      "Aquí no hay nada con «{{query}}» en el nombre. Prueba con una búsqueda más corta.",
    lowConfidence: "Ninguna sugerencia es dudosa.",
    edited: "No has cambiado ninguna sugerencia.",
    newFiles: "Ya revisaste todos los archivos nuevos.",
    showAll: "Mostrar todas las familias",
    showSingles_one: "Mostrar {{count, number}} archivo suelto",
    showSingles_other: "Mostrar {{count, number}} archivos sueltos",
    onlySingles: "Solo coinciden archivos sueltos, y están ocultos.",
  },
  newFiles: {
    title: "Archivos nuevos desde tus cambios",
    listMessage_one:
      "{{count, number}} familia que editaste tiene archivos nuevos o modificados.",
    listMessage_other:
      "{{count, number}} familias que editaste tienen archivos nuevos o modificados.",
    detailMessage:
      "Tus decisiones anteriores no se aplican a los archivos marcados como nuevos. Revisa qué pasa con ellos.",
    show: "Echar un vistazo",
  },
  notDownloaded: {
    title_one: "{{count, number}} archivo no está descargado",
    title_other: "{{count, number}} archivos no están descargados",
    message:
      "Para incluirlos, descárgalos en la app Archivos y vuelve a analizar.",
    show: "Ver cuáles",
  },
  skipped: {
    title: "Archivos omitidos",
    message: "Sheaf no los leyó y nunca los mueve.",
    section: "{{reason}} · {{count, number}}",
    emptyTitle: "No se omitió nada",
    emptyMessage: "El último análisis leyó todos los archivos de esta carpeta.",
  },
  detail: {
    title: "Familia",
    position: "Familia {{position, number}} de {{total, number}}",
    previous: "Familia anterior",
    next: "Familia siguiente",
    lead_one: "Gana por {{count, number}} punto",
    lead_other: "Gana por {{count, number}} puntos",
    tie: "Empate a puntos",
    otherVersions_one: "{{count, number}} versión más",
    otherVersions_other: "{{count, number}} versiones más",
    otherFiles_one: "{{count, number}} archivo más",
    otherFiles_other: "{{count, number}} archivos más",
    inReview_one: "{{count, number}} archivo ya en Review",
    inReview_other: "{{count, number}} archivos ya en Review",
    directoryCount_one: "En {{count, number}} carpeta",
    directoryCount_other: "En {{count, number}} carpetas",
    goneTitle: "Esta familia ya no existe",
    goneMessage: "Sus archivos pertenecen ahora a otras familias.",
  },
  member: {
    score: "puntos",
    select: "Conservar {{name}}",
    new: "nuevo",
    keptByYou: "tu decisión",
    suggested: "sugerencia de Sheaf",
    hasDuplicate: "tiene un duplicado exacto",
  },
  action: {
    confirm: "Está bien así",
    setKeep: "Conservar este",
    alsoKeep: "Conservar también",
    stage: "Enviar a Review",
    open: "Abrir",
    restore: "Restaurar en Historial",
    moveToFamily: "Mover a otra familia",
    moveToFamilyHint: "Va con otros archivos",
    split: "Separar en una familia nueva",
    splitHint: "Es un documento aparte",
    keepOnlyOne: "Son versiones: conservar solo una",
    keepAll: "Conservar todo",
    reset: "Volver a la sugerencia",
    undo: "Deshacer",
    forFile: "{{action}}: {{name}}",
  },
  edited: {
    confirm: "Archivos nuevos confirmados",
    setKeep: "Ahora se conserva este archivo",
    alsoKeep: "Este archivo también se queda",
    stage: "Añadido al plan",
    moveToFamily: "Movido a la otra familia",
    split: "Separado en una familia nueva",
    keepOnlyOne: "Se tratan como versiones",
    keepAll: "Todos los archivos se quedan",
    reset: "Sugerencia restablecida",
    keepDirectory: "Esta carpeta no se toca",
    undone: "Cambio deshecho",
  },
  retention: {
    separateTitle: "Parecen documentos distintos",
    cautionTitle: "Se conserva por precaución",
    differentDirectory:
      "Están en carpetas distintas, así que cada carpeta conserva el suyo.",
    differentNumber:
      "Sus nombres difieren en un número, así que cada uno se queda donde está.",
    differentDate:
      "Sus nombres difieren en una fecha, así que cada uno se queda donde está.",
    differentFormat:
      "Tienen formatos distintos, así que se conserva cada formato.",
    reviewerCopy:
      "Pueden haberlos editado personas o dispositivos distintos, así que se conserva cada copia.",
    differentName:
      "Sus nombres no coinciden, así que cada uno se queda donde está.",
    signedCopy: "Una copia firmada se queda salvo que tú la envíes a Review.",
    laterVersion:
      "Un archivo tiene una versión posterior en el nombre, así que también se queda.",
    cleanCopy:
      "El mejor archivo está vacío, tiene marcas o está archivado, así que también se queda una copia limpia.",
    newerEdit: "Un archivo se editó más tarde, así que también se queda.",
  },
  picker: {
    title: "Mover a una familia",
    message: "Elige la familia de {{name}}. El archivo se queda en su carpeta.",
    emptyTitle: "No hay otra familia",
    emptyMessage: "Vuelve atrás y separa el archivo en una familia nueva.",
  },
};
