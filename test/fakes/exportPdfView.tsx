import type { ReactElement } from "react";
import { View } from "react-native";
import type { PdfViewProps } from "../../src/application/ports/export";

/** Exposes its props, so that a test can read `uri` and fire the events. */
export function FakePdfView(props: PdfViewProps): ReactElement {
  return <View testID="pdf-view" {...props} />;
}
