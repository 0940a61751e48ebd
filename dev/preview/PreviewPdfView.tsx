import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { PDFDocumentProxy } from "pdfjs-dist";
import type { PdfViewProps } from "../../src/application/ports/export";

const PAGE_GAP = 12;
const A4_HEIGHT_RATIO = Math.SQRT2;
const RENDER_SCALE = 2;

async function loadDocument(uri: string): Promise<PDFDocumentProxy> {
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  // With the worker's module loaded, PDF.js runs it on the main thread.
  await import("pdfjs-dist/legacy/build/pdf.worker.mjs");
  const response = await fetch(uri);
  return getDocument({ data: await response.arrayBuffer() }).promise;
}

interface PageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  width: number;
}

function Page({ pdf, pageNumber, width }: PageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    void pdf.getPage(pageNumber).then(async (page) => {
      const canvas = canvasRef.current;
      if (canvas === null) return;
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      canvas.dataset.testid = `pdf-page-${pageNumber}`;
    });
  }, [pdf, pageNumber]);

  const height = width * A4_HEIGHT_RATIO;
  return (
    <canvas
      ref={canvasRef}
      style={{ width, height, marginTop: PAGE_GAP, objectFit: "contain" }}
    />
  );
}

/** Draws the pages with PDF.js, since headless Chromium has no PDF viewer. */
export function PreviewPdfView({
  uri,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [width, setWidth] = useState(0);
  const rowHeight = width * A4_HEIGHT_RATIO + PAGE_GAP;

  const handleLoad = useEffectEvent((loadedPdf: PDFDocumentProxy) => {
    setPdf(loadedPdf);
    onPageChange(1, loadedPdf.numPages);
  });
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    loadDocument(uri).then(
      (loadedPdf) => handleLoad(loadedPdf),
      () => handleError(),
    );
  }, [uri]);

  return (
    <View
      style={[styles.container, { backgroundColor }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {pdf !== null && width > 0 && (
        <FlatList
          tabIndex={0}
          data={Array.from({ length: pdf.numPages }, (_, index) => index + 1)}
          keyExtractor={String}
          renderItem={({ item }) => (
            <Page pdf={pdf} pageNumber={item} width={width} />
          )}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index,
          })}
          initialNumToRender={2}
          windowSize={3}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.y / rowHeight);
            onPageChange(index + 1, pdf.numPages);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
