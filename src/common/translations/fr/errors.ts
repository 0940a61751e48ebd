import type { errors as english } from "../en/errors";
import type { Translation } from "../types";

export const errors: Translation<typeof english> = {
  accessDenied: "L’app n’a pas pu ouvrir ce dossier. Choisissez-le à nouveau.",
  accessLost:
    "Sheaf ne peut plus ouvrir ce dossier. Vos fichiers sont intacts. Choisissez-le à nouveau pour continuer.",
  notFound:
    "Ce fichier n’est plus à sa place. Relancez l’analyse pour actualiser la liste.",
  alreadyExists: "Ce nom est déjà pris. Rien n’a été écrasé.",
  unreadable:
    "Sheaf n’a pas pu lire cet emplacement. Vos fichiers sont intacts. Vérifiez qu’il s’ouvre dans l’app Fichiers, puis réessayez.",
  notDownloaded:
    "Ce fichier n’est que dans le cloud. Téléchargez-le dans l’app Fichiers, puis réessayez.",
  readOnly:
    "Ce dossier est en lecture seule : rien n’a été déplacé. Choisissez un dossier modifiable.",
  storageFull:
    "Le stockage est plein. Vos fichiers sont intacts. Faites de la place, puis réessayez.",
  moveUnsupported:
    "Cet emplacement ne permet pas aux apps de déplacer des fichiers. Utilisez un dossier du téléphone.",
  nameTooLong:
    "Ce nom est trop long pour ce stockage. Raccourcissez-le, puis relancez l’analyse.",
  timeout:
    "Le dossier a mis trop de temps à répondre. Vos fichiers sont intacts. Réessayez dans un instant.",
  cancelled: "Annulé. Rien n’a été modifié.",
  storeUnreachable:
    "La boutique est injoignable. Vérifiez votre connexion, puis réessayez.",
  storeTimeout:
    "La boutique tarde à répondre. Réessayez. Si vous avez déjà payé, Pro se débloquera tout seul.",
  billingUnavailable:
    "La boutique ne peut pas accepter de paiement sur ce téléphone. Vérifiez votre compte, votre moyen de paiement et les restrictions d’achat.",
  productUnavailable:
    "La boutique ne propose pas Sheaf Pro pour le moment. Réessayez plus tard.",
  purchaseRefused:
    "La boutique a refusé l’achat. Vérifiez votre moyen de paiement, puis réessayez.",
  entitlementNotSaved:
    "Votre achat est valide, mais ce téléphone n’a pas pu l’enregistrer. Touchez Restaurer les achats ; vous ne paierez pas deux fois.",
  projectNotFound:
    "Ce projet a été retiré. Ses fichiers n’ont pas été touchés.",
  invalidProjectName: "Saisissez un nom pour le projet.",
  tooManyFiles:
    "Ce dossier contient plus de 20\u00a0000 fichiers : Sheaf s’est arrêté avant d’en lire. Choisissez un de ses sous-dossiers.",
  emptyDirectory:
    "Sheaf n’a trouvé ici aucun fichier lisible. Choisissez un dossier contenant vos documents.",
  differentDirectory:
    "Les fichiers de ce dossier ne correspondent pas à ce projet. Rien n’a été modifié.",
  reviewNameOccupied:
    "Un fichier nommé « Review » empêche de créer le dossier Review. Rien n’a été déplacé. Renommez-le, puis réessayez.",
  batchInProgress:
    "Sheaf travaille encore sur vos fichiers. Réessayez quand il aura terminé.",
  recoveryPending:
    "Sheaf doit d’abord vérifier un déplacement interrompu et ne peut pas lire le dossier. Vos fichiers sont intacts. Réessayez dans un instant.",
  planOutdated:
    "Vos choix ont changé depuis la création du plan. Rien n’a été déplacé. Vérifiez le nouveau plan.",
  invalidEdit:
    "Ce changement est impossible pour ce fichier. Rien n’a été modifié.",
  proRequired: "Cette fonction nécessite Sheaf Pro.",
  noViewer: "Aucune app de ce téléphone n’ouvre ce type de fichier.",
  exportFailed:
    "L’audit n’a pas pu être créé. Vos fichiers sont intacts. Vérifiez l’espace libre, puis réessayez.",
  exportMissing:
    "Cet export n’est plus sur ce téléphone. Exportez à nouveau l’audit.",
  databaseTooNew:
    "Vos projets viennent d’une version plus récente de Sheaf. Ils sont intacts. Mettez l’app à jour pour les ouvrir.",
  unknown: "Un imprévu est survenu. Vos fichiers sont intacts. Réessayez.",
};
