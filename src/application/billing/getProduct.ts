import type { Ports } from "../ports";
import type { Product } from "../ports/billing";
import { withStoreTimeout } from "./withStoreTimeout";

export function getProduct(ports: Ports): Promise<Product> {
  return withStoreTimeout(ports.billing.getProduct());
}
