import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";
import appConfig from "../../app.json";
import type { Services } from "../../src/app/services";
import { createDatabase } from "../../src/infrastructure/database/createDatabase";
import { createFakeBilling, type FakeBilling } from "../../test/fakes/billing";
import { createFakeDevice } from "../../test/fakes/device";
import {
  createFakeDirectoryAccess,
  type FakeDirectory,
  type FakeDirectoryAccess,
} from "../../test/fakes/directory/fakeDirectoryAccess";
import { addConnectionFaults, type FaultyConnection } from "./faultyConnection";
import {
  createPreviewExportPorts,
  type PreviewExportPorts,
} from "./previewExportPorts";
import { PreviewPdfView } from "./PreviewPdfView";
import { createSqlJsConnection } from "./sqlJsConnection";

interface PreviewServices extends Services {
  directoryAccess: FakeDirectoryAccess;
  billing: FakeBilling;
  exports: PreviewExportPorts;
}

/** Settles the app's pending `pickDirectory` call. */
export interface PickerRequest {
  resolve(directory: FakeDirectory | null): void;
  reject(error: Error): void;
}

export interface PreviewState {
  services: PreviewServices;
  connection: FaultyConnection;
  /** Changing it remounts the app, as a relaunch does. */
  launchCount: number;
  pickerRequest: PickerRequest | null;
  /** The directory that was picked last, which the controls act on. */
  directory: FakeDirectory | null;
  viewedFileUri: string | null;
}

export type Preview = StoreApi<PreviewState>;

export function createPreview(): Preview {
  return createStore((set) => {
    const connection = addConnectionFaults(createSqlJsConnection());
    const directoryAccess = createFakeDirectoryAccess();
    directoryAccess.setPicker(() =>
      new Promise<FakeDirectory | null>((resolve, reject) =>
        set({ pickerRequest: { resolve, reject } }),
      ).finally(() => set({ pickerRequest: null })),
    );
    return {
      connection,
      launchCount: 0,
      pickerRequest: null,
      directory: null,
      viewedFileUri: null,
      services: {
        ...createFakeDevice(),
        getCurrentTime: () => Date.now(),
        fileViewer: { openFile: async (uri) => set({ viewedFileUri: uri }) },
        database: createDatabase(connection),
        directoryAccess,
        billing: createFakeBilling(),
        exports: createPreviewExportPorts(),
        batchMutex: new Mutex(),
        PdfView: PreviewPdfView,
        appVersion: appConfig.expo.version,
        getDeviceLocales: () => [...navigator.languages],
        hasRestrictedPicker: false,
      },
    };
  });
}
