// A fake of expo-iap's native module, so tests run the library's real
// JavaScript. It follows ExpoIapModule.kt and ExpoIapModule.swift.

export type StorePlatform = "android" | "ios";

interface NativePurchase {
  id: string;
  productId: string;
  purchaseState: "pending" | "purchased";
  [field: string]: unknown;
}

interface PurchaseSheet {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

const PRODUCT_ID = "sheaf_pro";

function createNativeError(code: string): Error {
  return Object.assign(new Error(`native request failed: ${code}`), { code });
}

export class FakeExpoIapModule {
  /** Empty when the store does not know the product. */
  displayPrice = "€9,99";
  canConnect = true;
  /** While set, product and purchase queries reject with this code. */
  queryErrorCode: string | null = null;
  ownedPurchases: NativePurchase[] = [];
  finishedPurchaseIds: string[] = [];
  consumedPurchaseIds: string[] = [];
  purchaseSheetCount = 0;
  passwordPromptCount = 0;

  private readonly platform: StorePlatform;
  private readonly listeners = new Map<string, (payload: unknown) => void>();
  private isConnected = false;
  private sheet: PurchaseSheet | null = null;

  constructor(platform: StorePlatform) {
    this.platform = platform;
  }

  // What the buyer and the store do

  addPurchase(changes: Partial<NativePurchase> = {}): NativePurchase {
    const id = "order-1";
    const purchase: NativePurchase = {
      id,
      productId: PRODUCT_ID,
      purchaseState: "purchased",
      transactionDate: 0,
      quantity: 1,
      isAutoRenewing: false,
      ...(this.platform === "ios"
        ? { store: "apple", transactionId: id }
        : { store: "google", purchaseToken: id, isAcknowledgedAndroid: false }),
      ...changes,
    };
    this.ownedPurchases = [purchase];
    return purchase;
  }

  /** On iOS, expo-iap drops the event if it has seen the purchase's id. */
  completePurchase(changes: Partial<NativePurchase> = {}): void {
    const purchase = this.addPurchase(changes);
    this.listeners.get("purchase-updated")?.(purchase);
    this.closeSheet()?.resolve(this.platform === "ios" ? purchase : [purchase]);
  }

  deferPurchase(): void {
    if (this.platform === "ios") this.failPurchase("deferred-payment");
    else this.completePurchase({ purchaseState: "pending" });
  }

  /** iOS rejects and emits. Android resolves empty and emits afterwards. */
  failPurchase(code: string): void {
    const sheet = this.closeSheet();
    if (this.platform === "ios") sheet?.reject(createNativeError(code));
    else sheet?.resolve([]);
    setImmediate(() => this.listeners.get("purchase-error")?.({ code }));
  }

  disconnect(): void {
    this.isConnected = false;
  }

  // What expo-iap calls

  addListener = (eventName: string, listener: (payload: unknown) => void) =>
    void this.listeners.set(eventName, listener);

  initConnection = async () => {
    this.isConnected = this.canConnect;
    if (!this.canConnect && this.platform === "android") {
      throw createNativeError("init-connection");
    }
    return this.isConnected;
  };

  fetchProducts = async () => {
    this.requireStore();
    const { displayPrice, platform } = this;
    if (displayPrice === "" && platform === "ios") return [];
    return [{ id: PRODUCT_ID, displayPrice, platform }];
  };

  requestPurchase = async () => {
    this.requireStore();
    if (this.sheet) throw createNativeError("developer-error");
    this.purchaseSheetCount += 1;
    return new Promise((resolve, reject) => {
      this.sheet = { resolve, reject };
    });
  };

  getAvailableItems = async () => {
    this.requireStore();
    return this.ownedPurchases;
  };

  syncIOS = async () => {
    this.passwordPromptCount += 1;
    this.requireStore();
    return true;
  };

  finishTransaction = async ({ id }: NativePurchase, isConsumable: boolean) =>
    (isConsumable ? this.consumedPurchaseIds : this.finishedPurchaseIds).push(
      id,
    );

  acknowledgePurchaseAndroid = async (token: string) =>
    this.finishedPurchaseIds.push(token);

  consumePurchaseAndroid = async (token: string) =>
    this.consumedPurchaseIds.push(token);

  private requireStore(): void {
    if (!this.isConnected) throw createNativeError("not-prepared");
    if (this.queryErrorCode) throw createNativeError(this.queryErrorCode);
  }

  private closeSheet(): PurchaseSheet | null {
    const { sheet } = this;
    this.sheet = null;
    return sheet;
  }
}
