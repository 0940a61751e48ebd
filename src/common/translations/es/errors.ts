import type { errors as english } from "../en/errors";
import type { Translation } from "../types";

export const errors: Translation<typeof english> = {
  accessDenied: "La app no pudo abrir esta carpeta. Vuelve a elegirla.",
  accessLost:
    "Sheaf ya no puede abrir esta carpeta. Tus archivos están a salvo. Vuelve a elegirla para continuar.",
  notFound:
    "Ese archivo ya no está donde Sheaf lo vio. Vuelve a analizar para actualizar la lista.",
  alreadyExists: "Ya hay algo con ese nombre. No se ha sobrescrito nada.",
  unreadable:
    "Sheaf no pudo leer esta ubicación. Tus archivos están a salvo. Comprueba que se abre en la app Archivos y reinténtalo.",
  notDownloaded:
    "Este archivo solo está en la nube. Descárgalo en la app Archivos y reinténtalo.",
  readOnly:
    "Esta carpeta es de solo lectura, así que no se ha movido nada. Elige una que puedas editar.",
  storageFull:
    "El almacenamiento está lleno. Tus archivos están a salvo. Haz sitio y reinténtalo.",
  moveUnsupported:
    "Esta ubicación no permite que las apps muevan archivos. Usa una carpeta del propio teléfono.",
  nameTooLong:
    "Ese nombre es demasiado largo para este almacenamiento. Acórtalo y vuelve a analizar.",
  timeout:
    "La carpeta tardó demasiado en responder. Tus archivos están a salvo. Reinténtalo en un momento.",
  cancelled: "Cancelado. No se ha cambiado nada.",
  storeUnreachable:
    "No se pudo conectar con la tienda. Comprueba tu conexión y reinténtalo.",
  storeTimeout:
    "La tienda tarda demasiado. Reinténtalo. Si ya has pagado, Pro se desbloqueará solo.",
  billingUnavailable:
    "La tienda no puede cobrar en este teléfono. Revisa tu cuenta, el método de pago y las restricciones de compra.",
  productUnavailable:
    "La tienda no ofrece Sheaf Pro en este momento. Inténtalo más tarde.",
  purchaseRefused:
    "La tienda rechazó la compra. Revisa tu método de pago y reinténtalo.",
  entitlementNotSaved:
    "Tu compra está a salvo, pero este teléfono no pudo guardarla. Toca Restaurar compras; no pagarás dos veces.",
  projectNotFound:
    "Este proyecto se ha quitado. Sus archivos no se han tocado.",
  invalidProjectName: "Escribe un nombre para el proyecto.",
  tooManyFiles:
    "Esta carpeta tiene más de 20.000 archivos, así que Sheaf se detuvo sin leer ninguno. Elige una de sus subcarpetas.",
  emptyDirectory:
    "Sheaf no encontró aquí archivos que pueda leer. Elige una carpeta con tus documentos.",
  differentDirectory:
    "Los archivos de esa carpeta no coinciden con este proyecto. No se ha cambiado nada.",
  reviewNameOccupied:
    "Un archivo llamado «Review» impide crear la carpeta Review. No se ha movido nada. Cámbiale el nombre y reinténtalo.",
  batchInProgress:
    "Sheaf sigue trabajando con tus archivos. Reinténtalo cuando termine.",
  recoveryPending:
    "Sheaf debe comprobar antes un movimiento interrumpido y ahora no puede leer la carpeta. Tus archivos están a salvo. Reinténtalo en un momento.",
  planOutdated:
    "Tus decisiones cambiaron tras crear este plan. No se ha movido nada. Revisa el nuevo plan.",
  invalidEdit:
    "Ese cambio no es posible para este archivo. No se ha cambiado nada.",
  proRequired: "Esto requiere Sheaf Pro.",
  noViewer: "Ninguna app de este teléfono abre ese tipo de archivo.",
  exportFailed:
    "No se pudo crear la auditoría. Tus archivos están a salvo. Comprueba que hay espacio libre y reinténtalo.",
  exportMissing:
    "Esa exportación ya no está en este teléfono. Vuelve a exportar la auditoría.",
  databaseTooNew:
    "Tus proyectos se guardaron con una versión más reciente de Sheaf. Están a salvo. Actualiza la app para abrirlos.",
  unknown:
    "Ha ocurrido algo inesperado. Tus archivos están a salvo. Reinténtalo.",
};
