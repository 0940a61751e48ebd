import { type ComponentType, createContext, use } from "react";
import type { Ports } from "../application/ports";
import type { PdfViewProps } from "../application/ports/export";

/** Everything that an entry point hands to the app. */
export interface Services extends Ports {
  PdfView: ComponentType<PdfViewProps>;
  appVersion: string;
  /** The device's preferred BCP 47 tags, best first. */
  getDeviceLocales(): string[];
  /** True where the system picker refuses the storage root and Download. */
  hasRestrictedPicker: boolean;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error("useServices requires a ServicesContext provider");
  }
  return services;
}
