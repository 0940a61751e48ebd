// Entry point for the browser preview: the same App, with stand-ins.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createPreview } from "./preview/createPreview";
import { PreviewRoot } from "./preview/PreviewRoot";

const preview = createPreview();

registerRootComponent(() => <PreviewRoot preview={preview} />);
