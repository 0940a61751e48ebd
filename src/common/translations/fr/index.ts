import { audit } from "./audit";
import { common } from "./common";
import { errors } from "./errors";
import { exportScreens } from "./export";
import { families } from "./families";
import { history } from "./history";
import { plan } from "./plan";
import { projects } from "./projects";
import { reasons } from "./reasons";
import { scan } from "./scan";
import { settings } from "./settings";
import { upgrade } from "./upgrade";

export const fr = {
  audit,
  common,
  errors,
  export: exportScreens,
  families,
  history,
  plan,
  projects,
  reasons,
  scan,
  settings,
  upgrade,
};
