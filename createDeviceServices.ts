// Hermes has no Intl.PluralRules, which i18next needs.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/de.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import { Mutex } from "async-mutex";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import appConfig from "./app.json";
import { directoryAccessModule } from "./modules/directory-access";
import type { Services } from "./src/app/services";
import type { Billing } from "./src/application/ports/billing";
import { createDatabase } from "./src/infrastructure/database/createDatabase";
import { createExpoSqliteConnection } from "./src/infrastructure/database/expoSqliteConnection";
import { createDevicePorts } from "./src/infrastructure/device/createDevicePorts";
import { createDirectoryAccess } from "./src/infrastructure/directoryAccess/createDirectoryAccess";
import { createExportPorts } from "./src/infrastructure/export/createExportPorts";
import { NativePdfView } from "./src/infrastructure/export/NativePdfView";

const ANDROID_11_API_LEVEL = 30;

/** The real adapters, shared by the release and the development build. */
export function createDeviceServices(billing: Billing): Services {
  const getPrivateDirectory = (): Promise<string> =>
    directoryAccessModule.getPrivateDirectory();
  return {
    ...createDevicePorts(),
    billing,
    database: createDatabase(createExpoSqliteConnection(getPrivateDirectory)),
    directoryAccess: createDirectoryAccess(directoryAccessModule),
    exports: createExportPorts(getPrivateDirectory),
    batchMutex: new Mutex(),
    PdfView: NativePdfView,
    appVersion: appConfig.expo.version,
    getDeviceLocales: () => getLocales().map((locale) => locale.languageTag),
    hasRestrictedPicker:
      Platform.OS === "android" && Platform.Version >= ANDROID_11_API_LEVEL,
  };
}
