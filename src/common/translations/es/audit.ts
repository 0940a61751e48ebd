import type { audit as english } from "../en/audit";
import type { Translation } from "../types";

export const audit: Translation<typeof english> = {
  title: "Auditoría de limpieza",
  fileNamePrefix: "Auditoría",
  batchFileNamePrefix: "Auditorías de Sheaf",
  disclaimerTitle: "Las sugerencias no son una garantía",
  disclaimer:
    "Las sugerencias de Sheaf son solo una ayuda y no garantizan qué archivo es el válido. Se basan en nombres, fechas, tamaños y huellas, no en lo que dice un documento. Un archivo solo se mueve cuando el usuario confirma el plan, y nunca se elimina ninguno.",
  facts: {
    directory: "Carpeta",
    scannedAt: "Último análisis",
    notScanned: "Sin analizar",
    generatedAt: "Informe creado",
    timeZone: "Zona horaria",
    records: "Registrado",
    recordCounts:
      "Familias: {{families}} · Correcciones: {{corrections}} · Movimientos: {{moves}} · Omitidos: {{skipped}}",
  },
  figures: {
    total: "Archivos",
    kept: "Conservados",
    inReview: "En Review",
    plannedToMove: "Previsto mover",
    missing: "Ausentes",
  },
  notesTitle: "Cómo leer este informe",
  notes: {
    roles: {
      label: "Familias y papeles",
      text: "Una familia reúne archivos que parecen versiones de un documento. Los marcados «Conservar» y «Conservar también» se quedan donde están. Un archivo «Apartado» está sustituido por uno conservado, y figura como «previsto mover» hasta que se mueve.",
    },
    review: {
      label: "La carpeta Review",
      text: "Review está dentro de la carpeta y reproduce las rutas originales: Contratos/borrador.docx pasa a Review/Contratos/borrador.docx. Para restaurar un archivo sin Sheaf, devuélvelo a la ruta original que indica el historial.",
    },
    scores: {
      label: "Puntuación",
      text: "Los puntos de los motivos suman la puntuación del archivo, y se sugiere conservar el de mayor puntuación. La confianza es alta con 20 puntos de ventaja o más, media de 8 a 19 y baja con menos de 8.",
    },
    hashes: {
      label: "Huellas",
      text: "Los 64 caracteres bajo una ruta son el hash SHA-256 del archivo en el momento del análisis. Dos hashes iguales indican el mismo contenido.",
    },
    names: {
      label: "Nombres",
      text: "Un carácter que este informe no puede imprimir aparece como su punto de código Unicode, por ejemplo [U+1F600]. La exportación JSON guarda cada nombre tal cual.",
    },
  },
  contentsTitle: "Índice",
  continued: "continuación",
  pageNumber: "Página {{pageNumber}} de {{pageCount}}",
  families: {
    title: "Familias de versiones",
    description:
      "Cada archivo con su ruta original, tamaño, fecha de modificación y los motivos de su papel.",
  },
  otherFiles: {
    title: "Otros archivos",
    description: "Archivos sin otra versión registrada.",
  },
  corrections: {
    title: "Correcciones",
    description:
      "Todos los cambios del usuario en las sugerencias, del más antiguo al más reciente.",
    insteadOf: "en lugar de {{path}}",
    undone: "deshecho el {{time}}",
  },
  history: {
    title: "Historial de movimientos",
    description:
      "Todos los movimientos y restauraciones, del más antiguo al más reciente, incluidos los fallidos.",
    batch: "Lote {{number}}",
  },
  skipped: {
    title: "Archivos omitidos",
    description: "El último análisis no leyó estos archivos y carpetas.",
  },
  labels: {
    columns: {
      file: "Archivo y SHA-256",
      sizeAndDate: "Bytes, fecha",
      size: "Bytes",
      score: "Puntos",
      reasons: "Motivos",
      status: "Papel y estado",
      time: "Fecha y hora",
      paths: "Ruta original, ruta en Review y SHA-256",
      result: "Resultado",
      change: "Cambio",
      subject: "Archivo, familia o carpeta",
      path: "Ruta",
      reason: "Motivo",
    },
    roles: {
      keep: "Conservar",
      "also-keep": "Conservar también",
      staged: "Apartado",
    },
    moveStates: {
      moved: "movido a Review",
      restored: "restaurado",
      failed: "no se pudo mover",
      restoreBlocked: "restauración bloqueada",
    },
    plannedToMove: "previsto mover",
    missing: "ausente",
    confidence: {
      high: "confianza alta",
      medium: "confianza media",
      low: "confianza baja",
    },
    userEdited: "cambiada por el usuario",
    keptBecause: "se conserva:",
    supersededByKeep: "sustituido por el conservado",
    supersededBy: "sustituido por",
    suggestedKeep: "Sheaf sugirió conservarlo",
    userChoice: "papel elegido por el usuario",
    removedSubject: "Ya no está en el proyecto",
    corrections: {
      setKeep: "Elegido para conservar",
      alsoKeep: "Marcado para conservar también",
      stage: "Apartado para Review",
      moveToFamily: "Movido a otra familia",
      split: "Separado en una familia nueva",
      keepOnlyOne: "Conservada una sola versión",
      confirm: "Archivos nuevos confirmados",
      keepAll: "Conservados todos los archivos",
      reset: "Restablecida la sugerencia",
      keepDirectory: "Carpeta dejada como está",
    },
  },
};
