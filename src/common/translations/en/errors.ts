export const errors = {
  accessDenied: "The app could not open this folder. Choose it again.",
  accessLost:
    "Sheaf can no longer open this folder. Your files are safe. Choose the folder again to continue.",
  notFound:
    "That file is no longer where Sheaf saw it. Scan again to update the list.",
  alreadyExists:
    "Something else already has that name. Nothing was overwritten.",
  unreadable:
    "Sheaf could not read this location. Your files are safe. Check that it opens in your Files app, then try again.",
  notDownloaded:
    "This file is only in the cloud. Download it in your Files app, then try again.",
  readOnly:
    "This folder is read-only, so nothing was moved. Choose a folder that you can edit.",
  storageFull:
    "The storage is full. Your files are safe. Make some room, then try again.",
  moveUnsupported:
    "This location does not let apps move files. Use a folder on the phone itself.",
  nameTooLong:
    "That name is too long for this storage. Shorten it, then scan again.",
  timeout:
    "The folder took too long to answer. Your files are safe. Try again in a moment.",
  cancelled: "Cancelled. Nothing was changed.",
  storeUnreachable:
    "The store could not be reached. Check your connection, then try again.",
  storeTimeout:
    "The store is taking too long. Try again. If you have already paid, Pro unlocks by itself.",
  billingUnavailable:
    "The store cannot take a payment on this phone. Check your store account, payment method and purchase restrictions.",
  productUnavailable:
    "The store does not offer Sheaf Pro right now. Try again later.",
  purchaseRefused:
    "The store refused the purchase. Check your payment method, then try again.",
  entitlementNotSaved:
    "Your purchase is safe, but this phone could not save it. Tap Restore purchases; you will not pay twice.",
  projectNotFound: "This project has been removed. Its files were not touched.",
  invalidProjectName: "Enter a name for the project.",
  tooManyFiles:
    "This folder holds more than 20,000 files, so Sheaf stopped before reading any. Choose one of the folders inside it.",
  emptyDirectory:
    "Sheaf found no files that it can read here. Choose a folder that holds your documents.",
  differentDirectory:
    "The files in that folder do not match this project. Nothing was changed.",
  reviewNameOccupied:
    "A file named “Review” is in the way of the Review folder. Nothing was moved. Rename that file, then try again.",
  batchInProgress:
    "Sheaf is still working on your files. Try again when it has finished.",
  recoveryPending:
    "Sheaf must first check an interrupted move, and cannot read the folder right now. Your files are safe. Try again in a moment.",
  planOutdated:
    "Your choices changed after this plan was built. Nothing was moved. Check the new plan.",
  invalidEdit:
    "That change is not possible for this file. Nothing was changed.",
  proRequired: "This needs Sheaf Pro.",
  noViewer: "No app on this phone can open that kind of file.",
  exportFailed:
    "The audit could not be written. Your files are safe. Check that the phone has free space, then try again.",
  exportMissing:
    "That export is no longer on this phone. Export the audit again.",
  databaseTooNew:
    "Your projects were saved by a newer version of Sheaf. They are safe. Update the app to open them.",
  unknown: "Something unexpected happened. Your files are safe. Try again.",
} as const;
