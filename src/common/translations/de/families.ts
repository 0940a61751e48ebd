import type { families as english } from "../en/families";
import type { Translation } from "../types";

export const families: Translation<typeof english> = {
  title: "Familien",
  search: "Dateinamen suchen",
  buildPlan: "Plan erstellen",
  explanation:
    "Eine Familie umfasst die Versionen eines Dokuments. Du behältst die beste. Ältere kommen in den Ordner Review, wenn du den Plan bestätigst.",
  keepPrefix: "Behalten:",
  stats: {
    families_one: "Familie",
    families_other: "Familien",
    olderFiles_one: "ältere Datei",
    olderFiles_other: "ältere Dateien",
    toMove: "nach Review",
  },
  filter: {
    all: "Alle {{count, number}}",
    lowConfidence: "Unsicher {{count, number}}",
    edited: "Geändert {{count, number}}",
    newFiles: "Neue Dateien {{count, number}}",
    singleFiles: "Einzeldateien {{count, number}}",
  },
  sort: {
    title: "Familien sortieren",
    confidence: "Sicherheit",
    confidenceHint: "Unsicherste zuerst",
    size: "Größe",
    sizeHint: "Größte Datenmenge zuerst",
    name: "Name",
    nameHint: "A bis Z, zuerst die mit Dateien für Review",
  },
  confidence: {
    high: "Sehr sicher",
    medium: "Eher sicher",
    low: "Unsicher",
  },
  badge: {
    changedByYou: "Von dir geändert",
    newFiles: "Neue Dateien",
    singleFile: "Einzeldatei",
    bothKept: "Beide bleiben",
    allKept: "Alle {{count, number}} bleiben",
    inReview: "{{count, number}} in Review",
  },
  role: {
    keep: "Behalten",
    alsoKeep: "Auch behalten",
    toReview: "Nach Review",
    inReview: "In Review",
  },
  menu: {
    undo: "Letzte Änderung zurücknehmen",
    history: "Verlauf",
    historyHint: "Verschobenes ansehen und zurückholen",
    export: "Protokoll exportieren",
    exportHint: "PDF, CSV oder JSON",
    scanAgainHint: "Deine Änderungen und der Verlauf bleiben",
    skippedHint_one: "{{count, number}} Element wurde nicht gelesen",
    skippedHint_other: "{{count, number}} Elemente wurden nicht gelesen",
  },
  tidy: {
    title: "Nichts aufzuräumen",
    noVersions:
      "Keine Datei in diesem Ordner sieht wie eine Version einer anderen aus.",
    allKept:
      "Jede Datei bleibt, wo sie ist. Öffne eine Familie, um das zu ändern.",
    inReview_one:
      "{{count, number}} ältere Datei liegt in Review. Du kannst sie jederzeit zurückholen.",
    inReview_other:
      "{{count, number}} ältere Dateien liegen in Review. Du kannst sie jederzeit zurückholen.",
    viewHistory: "Verlauf ansehen",
  },
  noMatch: {
    title: "Keine passende Familie",
    query:
      "Hier hat nichts „{{query}}“ im Namen. Versuche einen kürzeren Suchbegriff.",
    lowConfidence: "Kein Vorschlag ist knapp ausgefallen.",
    edited: "Du hast keinen Vorschlag geändert.",
    newFiles: "Du hast alle neuen Dateien angesehen.",
    showAll: "Alle Familien anzeigen",
    showSingles_one: "{{count, number}} Einzeldatei anzeigen",
    showSingles_other: "{{count, number}} Einzeldateien anzeigen",
    onlySingles: "Nur Einzeldateien passen, und die sind ausgeblendet.",
  },
  newFiles: {
    title: "Neue Dateien seit deinen Änderungen",
    listMessage_one:
      "{{count, number}} von dir geänderte Familie hat neue oder bearbeitete Dateien.",
    listMessage_other:
      "{{count, number}} von dir geänderte Familien haben neue oder bearbeitete Dateien.",
    detailMessage:
      "Deine bisherige Auswahl gilt nicht für die als neu markierten Dateien. Prüfe, was mit ihnen geschieht.",
    show: "Ansehen",
  },
  notDownloaded: {
    title_one: "{{count, number}} Datei ist nicht heruntergeladen",
    title_other: "{{count, number}} Dateien sind nicht heruntergeladen",
    message:
      "Lade sie in der Dateien-App herunter und scanne erneut, um sie einzubeziehen.",
    show: "Dateien ansehen",
  },
  skipped: {
    title: "Übersprungene Dateien",
    message: "Sheaf hat diese nicht gelesen und verschiebt sie nie.",
    section: "{{reason}} · {{count, number}}",
    emptyTitle: "Nichts übersprungen",
    emptyMessage: "Der letzte Scan hat jede Datei in diesem Ordner gelesen.",
  },
  detail: {
    title: "Familie",
    position: "Familie {{position, number}} von {{total, number}}",
    previous: "Vorherige Familie",
    next: "Nächste Familie",
    lead_one: "{{count, number}} Punkt Vorsprung",
    lead_other: "{{count, number}} Punkte Vorsprung",
    tie: "Punktgleich",
    otherVersions_one: "{{count, number}} weitere Version",
    otherVersions_other: "{{count, number}} weitere Versionen",
    otherFiles_one: "{{count, number}} weitere Datei",
    otherFiles_other: "{{count, number}} weitere Dateien",
    inReview_one: "{{count, number}} Datei bereits in Review",
    inReview_other: "{{count, number}} Dateien bereits in Review",
    directoryCount_one: "In {{count, number}} Ordner",
    directoryCount_other: "In {{count, number}} Ordnern",
    goneTitle: "Diese Familie gibt es nicht mehr",
    goneMessage: "Ihre Dateien gehören jetzt zu anderen Familien.",
  },
  member: {
    score: "Punkte",
    select: "{{name}} behalten",
    new: "neu",
    keptByYou: "deine Wahl",
    suggested: "Vorschlag von Sheaf",
    hasDuplicate: "hat ein exaktes Duplikat",
  },
  action: {
    confirm: "Das passt so",
    setKeep: "Diese behalten",
    alsoKeep: "Auch behalten",
    stage: "Nach Review",
    open: "Öffnen",
    restore: "Im Verlauf zurückholen",
    moveToFamily: "Anderer Familie zuordnen",
    moveToFamilyHint: "Sie gehört zu anderen Dateien",
    split: "Als neue Familie abtrennen",
    splitHint: "Sie ist ein eigenes Dokument",
    keepOnlyOne: "Es sind Versionen: nur eine behalten",
    keepAll: "Alle behalten",
    reset: "Auf Vorschlag zurücksetzen",
    undo: "Rückgängig",
    forFile: "{{action}}: {{name}}",
  },
  edited: {
    confirm: "Neue Dateien bestätigt",
    setKeep: "Jetzt bleibt diese Datei",
    alsoKeep: "Diese Datei bleibt auch",
    stage: "Zum Plan hinzugefügt",
    moveToFamily: "Anderer Familie zugeordnet",
    split: "Als neue Familie abgetrennt",
    keepOnlyOne: "Als Versionen eingestuft",
    keepAll: "Alle Dateien bleiben",
    reset: "Auf Vorschlag zurückgesetzt",
    keepDirectory: "Dieser Ordner bleibt unberührt",
    undone: "Änderung zurückgenommen",
  },
  retention: {
    separateTitle: "Das sind wohl verschiedene Dokumente",
    cautionTitle: "Sicherheitshalber behalten",
    differentDirectory:
      "Sie liegen in verschiedenen Ordnern, daher behält jeder Ordner seines.",
    differentNumber:
      "Ihre Namen unterscheiden sich durch eine Nummer, daher bleibt jedes, wo es ist.",
    differentDate:
      "Ihre Namen unterscheiden sich durch ein Datum, daher bleibt jedes, wo es ist.",
    differentFormat:
      "Sie haben verschiedene Formate, daher bleibt jedes Format erhalten.",
    reviewerCopy:
      "Verschiedene Personen oder Geräte könnten sie bearbeitet haben, daher bleibt jede Kopie.",
    differentName:
      "Ihre Namen sind nicht gleich, daher bleibt jedes, wo es ist.",
    signedCopy:
      "Eine unterschriebene Fassung bleibt, außer du schickst sie selbst nach Review.",
    laterVersion:
      "Eine Datei trägt eine spätere Version im Namen und bleibt daher auch.",
    cleanCopy:
      "Die beste Datei ist leer, kommentiert oder archiviert, daher bleibt auch eine Reinfassung.",
    newerEdit: "Eine Datei wurde später bearbeitet und bleibt daher auch.",
  },
  picker: {
    title: "Familie zuordnen",
    message:
      "Wähle die Familie für {{name}}. Die Datei selbst bleibt in ihrem Ordner.",
    emptyTitle: "Keine andere Familie",
    emptyMessage: "Gehe zurück und trenne die Datei als neue Familie ab.",
  },
};
