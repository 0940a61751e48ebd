import { Mutex } from "async-mutex";
import type { StoreOutcome } from "../../../test/fakes/billing";
import type { PreviewState } from "../createPreview";
import type { Control, ControlGroups } from "./types";

function withState(change: (state: PreviewState) => void): Control {
  return (preview) => change(preview.getState());
}

function setStoreOutcome(outcome: StoreOutcome): Control {
  return withState(({ services }) => services.billing.setOutcome(outcome));
}

function replaceServices(
  getChanges: () => Partial<PreviewState["services"]>,
): Control {
  return (preview) =>
    preview.setState(({ services, launchCount }) => ({
      services: { ...services, ...getChanges() },
      launchCount: launchCount + 1,
    }));
}

export const SERVICE_CONTROLS: ControlGroups = {
  Store: {
    "Purchase succeeds": setStoreOutcome("success"),
    "Purchase is cancelled": setStoreOutcome("cancel"),
    "Purchase is refused": setStoreOutcome("refusal"),
    "Purchase is pending": setStoreOutcome("pending"),
    "Store is slow": setStoreOutcome("delay"),
    "Store is offline": setStoreOutcome("offline"),
    "Price in euros": withState(({ services }) =>
      services.billing.setPrice("10,99\u00a0€"),
    ),
    "Account owns Pro": withState(({ services }) =>
      services.billing.setOwned(true),
    ),
    "Unlock Pro now": withState(({ services }) =>
      services.billing.completePurchase(),
    ),
  },
  Export: {
    "Export storage is full": withState(({ services }) =>
      services.exports.setFault("storageFull"),
    ),
    "Export stalls": withState(({ services }) =>
      services.exports.setFault("stalled"),
    ),
    "Export works": withState(({ services }) =>
      services.exports.setFault(null),
    ),
  },
  App: {
    "Database stalls": withState(({ connection }) =>
      connection.setFault("stalled"),
    ),
    "Grouping stalls": withState(({ connection }) =>
      connection.setFault("stalledOnFamilies"),
    ),
    "Database fails": withState(({ connection }) =>
      connection.setFault("failing"),
    ),
    "Database works": withState(({ connection }) => connection.setFault(null)),
    Relaunch: replaceServices(() => ({ batchMutex: new Mutex() })),
    "Relaunch as Android": replaceServices(() => ({
      hasRestrictedPicker: true,
    })),
  },
};
