// Entry point for a debug build on a phone: real adapters, fake store.
import { createDeviceServices } from "../../createDeviceServices";
import { registerApp } from "../../src/app/registerApp";
import { createFakeBilling } from "../../test/fakes/billing";

registerApp(createDeviceServices(createFakeBilling()));
