import type { errors as english } from "../en/errors";
import type { Translation } from "../types";

export const errors: Translation<typeof english> = {
  accessDenied: "Die App konnte diesen Ordner nicht öffnen. Wähle ihn erneut.",
  accessLost:
    "Sheaf kann diesen Ordner nicht mehr öffnen. Deine Dateien sind sicher. Wähle ihn erneut, um fortzufahren.",
  notFound:
    "Diese Datei liegt nicht mehr an ihrem Platz. Scanne erneut, um die Liste zu aktualisieren.",
  alreadyExists: "Dieser Name ist schon vergeben. Nichts wurde überschrieben.",
  unreadable:
    "Sheaf konnte diesen Ort nicht lesen. Deine Dateien sind sicher. Prüfe, ob er sich in der Dateien-App öffnet, und versuche es erneut.",
  notDownloaded:
    "Diese Datei liegt nur in der Cloud. Lade sie in der Dateien-App herunter und versuche es erneut.",
  readOnly:
    "Dieser Ordner ist schreibgeschützt, daher wurde nichts verschoben. Wähle einen Ordner, den du bearbeiten kannst.",
  storageFull:
    "Der Speicher ist voll. Deine Dateien sind sicher. Schaffe Platz und versuche es erneut.",
  moveUnsupported:
    "An diesem Ort dürfen Apps keine Dateien verschieben. Nutze einen Ordner auf dem Telefon selbst.",
  nameTooLong:
    "Dieser Name ist für den Speicher zu lang. Kürze ihn und scanne erneut.",
  timeout:
    "Der Ordner hat zu lange nicht geantwortet. Deine Dateien sind sicher. Versuche es gleich noch einmal.",
  cancelled: "Abgebrochen. Nichts wurde geändert.",
  storeUnreachable:
    "Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.",
  storeTimeout:
    "Der Store braucht zu lange. Versuche es erneut. Hast du schon bezahlt, wird Pro von selbst freigeschaltet.",
  billingUnavailable:
    "Der Store kann auf diesem Telefon keine Zahlung annehmen. Prüfe Konto, Zahlungsmethode und Kaufbeschränkungen.",
  productUnavailable:
    "Der Store bietet Sheaf Pro gerade nicht an. Versuche es später erneut.",
  purchaseRefused:
    "Der Store hat den Kauf abgelehnt. Prüfe deine Zahlungsmethode und versuche es erneut.",
  entitlementNotSaved:
    "Dein Kauf ist sicher, ließ sich aber nicht speichern. Tippe auf „Käufe wiederherstellen“. Du zahlst nicht doppelt.",
  projectNotFound:
    "Dieses Projekt wurde entfernt. Seine Dateien blieben unberührt.",
  invalidProjectName: "Gib einen Namen für das Projekt ein.",
  tooManyFiles:
    "Dieser Ordner enthält mehr als 20.000 Dateien, daher hat Sheaf keine gelesen. Wähle einen seiner Unterordner.",
  emptyDirectory:
    "Sheaf hat hier keine lesbaren Dateien gefunden. Wähle einen Ordner mit deinen Dokumenten.",
  differentDirectory:
    "Die Dateien in diesem Ordner passen nicht zu diesem Projekt. Nichts wurde geändert.",
  reviewNameOccupied:
    "Eine Datei namens „Review“ blockiert den Ordner Review. Nichts wurde verschoben. Benenne sie um und versuche es erneut.",
  batchInProgress:
    "Sheaf arbeitet noch an deinen Dateien. Versuche es danach erneut.",
  recoveryPending:
    "Sheaf muss erst ein unterbrochenes Verschieben prüfen und kann den Ordner gerade nicht lesen. Deine Dateien sind sicher. Versuche es gleich noch einmal.",
  planOutdated:
    "Deine Auswahl hat sich seit diesem Plan geändert. Nichts wurde verschoben. Prüfe den neuen Plan.",
  invalidEdit:
    "Diese Änderung ist für diese Datei nicht möglich. Nichts wurde geändert.",
  proRequired: "Dafür brauchst du Sheaf Pro.",
  noViewer: "Keine App auf diesem Telefon kann diesen Dateityp öffnen.",
  exportFailed:
    "Das Protokoll konnte nicht erstellt werden. Deine Dateien sind sicher. Prüfe den freien Speicher und versuche es erneut.",
  exportMissing:
    "Dieser Export ist nicht mehr auf diesem Telefon. Exportiere das Protokoll erneut.",
  databaseTooNew:
    "Deine Projekte stammen aus einer neueren Version von Sheaf. Sie sind sicher. Aktualisiere die App, um sie zu öffnen.",
  unknown:
    "Etwas Unerwartetes ist passiert. Deine Dateien sind sicher. Versuche es erneut.",
};
