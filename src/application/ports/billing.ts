export interface Product {
  id: string;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

export interface Billing {
  getProduct(): Promise<Product>;
}
