import type { settings as english } from "../en/settings";
import type { Translation } from "../types";

export const settings: Translation<typeof english> = {
  title: "Ajustes",
  general: "General",
  version: "Sheaf {{version}}",
  memory: {
    section: "Memoria de decisiones",
    title: "Aprender de mis decisiones",
    locked: "Incluido en Sheaf Pro",
    on: "Se guarda en este teléfono",
    off: "Desactivada. No aprende ni se usa.",
    empty:
      "Aún no ha aprendido nada. Cambia una sugerencia y tus preferencias aparecerán aquí.",
    loadFailed: "No se pudieron leer tus preferencias.",
    markers: {
      signed: "firmado",
      executed: "formalizado",
      approved: "aprobado",
      final: "final",
      draft: "borrador",
      copy: "copia",
      old: "antiguo",
      revised: "revisado",
      updated: "actualizado",
      clean: "limpio",
      redline: "comparado",
      tracked: "con cambios",
      comments: "comentarios",
      unsigned: "sin firmar",
      unapproved: "sin aprobar",
      unfinished: "sin terminar",
    },
  },
  clearMemory: {
    title: "Borrar la memoria",
    hint: "Olvida todo lo aprendido",
    question: "¿Borrar la memoria?",
    message:
      "El próximo análisis empezará sin tus preferencias aprendidas. Tus decisiones se mantienen, pero ya no podrás usar Deshacer con ellas.",
    confirm: "Borrar",
    done: "Memoria borrada",
  },
  language: {
    title: "Idioma",
    system: "Igual que el teléfono",
  },
  appearance: {
    title: "Apariencia",
    system: "Igual que el teléfono",
    light: "Clara",
    dark: "Oscura",
  },
  removeProject: {
    title: "Quitar proyecto",
    hint: "Quita el registro, nunca tus archivos",
    empty: "No tienes proyectos",
    choose: "Elige el proyecto que quitar",
    reviewCount: "{{count, number}} en Review",
    question: "¿Quitar «{{name}}»?",
    message:
      "Sheaf olvida el análisis, las decisiones, el historial y las exportaciones de este proyecto. Tus archivos se quedan donde están.",
    stagedMessage_one:
      "Queda {{count, number}} archivo en Review. Seguirá allí, pero Sheaf olvidará el historial y ya no podrá restaurarlo.",
    stagedMessage_other:
      "Quedan {{count, number}} archivos en Review. Seguirán allí, pero Sheaf olvidará el historial y ya no podrá restaurarlos.",
    freeProjectUsed: "Esto no renueva tu proyecto gratuito.",
    restoreFirst: "Restaurar antes",
    exportFirst: "Exportar antes",
    confirm: "Quitar",
    done: "Proyecto quitado. Tus archivos no se han tocado.",
  },
  purchase: {
    section: "Compra",
    offer: "Un pago, para siempre",
    owned: "Desbloqueado para siempre",
    restoreHint: "Si ya compraste Pro",
  },
  privacy: {
    section: "Privacidad",
    note: "Sheaf solo abre la carpeta que eliges. Nada sobre tus archivos sale de este teléfono, salvo que compartas una exportación. Sin cuenta, anuncios ni rastreo.",
  },
};
