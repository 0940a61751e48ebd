// Reads a PDF from stdin and prints the text items of each page as JSON.
// It runs in a process of its own, because Jest cannot load PDF.js's ES module.
import { buffer } from "node:stream/consumers";
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS })
  .promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  pages.push(
    items
      .filter(({ str }) => str.trim() !== "")
      .map(({ str, transform, width }) => ({
        text: str,
        left: transform[4],
        right: transform[4] + width,
        baseline: transform[5],
      })),
  );
}
process.stdout.write(JSON.stringify(pages));
