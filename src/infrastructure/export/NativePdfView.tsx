import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import type { PdfViewProps } from "../../application/ports/export";

const FIT_WIDTH_POLICY = 0;

export function NativePdfView({
  uri,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={5}
      style={[styles.pdf, { backgroundColor }]}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
