import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SecureStore from "expo-secure-store";
import noop from "lodash/noop";
import type { DevicePorts } from "../../application/ports/device";
import { SheafError } from "../../domain/errors";

// A "this device only" item is never restored onto another phone.
const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

async function openFile(uri: string): Promise<void> {
  const file = new File(uri);
  if (!file.exists) throw new SheafError("notFound", `${uri} does not exist`);
  if (!(await file.canPreview())) {
    throw new SheafError("noViewer", `no installed app previews ${uri}`);
  }
  await file.preview();
}

export function createDevicePorts(): DevicePorts {
  return {
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) =>
        SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      removeItem: (key) =>
        SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    settingsStorage: AsyncStorage,
    // On Android both reject while the app has no activity, which must not
    // fail the scan or batch that they surround.
    keepAwake: {
      activate: (tag) => activateKeepAwakeAsync(tag).catch(noop),
      deactivate: (tag) => deactivateKeepAwake(tag).catch(noop),
    },
    fileViewer: { openFile },
    createId: randomUUID,
    getCurrentTime: Date.now,
  };
}
