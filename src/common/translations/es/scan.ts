import type { scan as english } from "../en/scan";
import type { Translation } from "../types";

export const scan: Translation<typeof english> = {
  titles: {
    listing: "Buscando tus archivos",
    hashing: "Leyendo tus archivos",
    grouping: "Agrupando versiones",
  },
  steps: {
    listing: "Buscar archivos",
    hashing: "Comparar contenidos",
    grouping: "Agrupar versiones",
  },
  filesFound_one: "archivo encontrado",
  filesFound_other: "archivos encontrados",
  ofFiles_one: "de {{count, number}} archivo",
  ofFiles_other: "de {{count, number}} archivos",
  nothingMoves: "El análisis no mueve nada",
  secondsLeft: "Quedan unos {{seconds}} s",
  minutesLeft: "Quedan unos {{minutes}} min",
  outcomes: {
    cancelled: "Análisis cancelado",
    tooManyFiles: "Demasiados archivos",
    emptyDirectory: "Nada que analizar",
    accessLost: "Sin acceso a la carpeta",
    failed: "El análisis se detuvo",
  },
  cancelledMessage:
    "No se ha movido ni cambiado nada. Sheaf no tendrá que releer los archivos que ya leyó.",
  resume: "Reanudar el análisis",
  chooseOtherDirectory: "Elegir otra carpeta",
  showEarlierResult: "Ver el resultado anterior",
};
