import { createDeviceServices } from "./createDeviceServices";
import { registerApp } from "./src/app/registerApp";
import { createStoreBilling } from "./src/infrastructure/billing/createStoreBilling";

registerApp(createDeviceServices(createStoreBilling()));
