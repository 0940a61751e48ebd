// The list format is described in markers.ts.

export const EXTENSIONS_BY_FAMILY = {
  wordProcessing: `doc, docx, docm, odt, rtf, pages, wpd`,
  spreadsheet: `xls, xlsx, xlsm, xlsb, ods, numbers, csv`,
  presentation: `ppt, pptx, pptm, pps, ppsx, odp, key`,
  image: `jpg, jpeg, png, gif, bmp, tif, tiff, webp, heic, heif, avif, svg`,
};

/** The extensions in one list count as one format. */
export const EQUIVALENT_EXTENSIONS = [
  EXTENSIONS_BY_FAMILY.wordProcessing,
  `xls, xlsx`,
  `ppt, pptx`,
  `jpg, jpeg`,
];

/** Office formats that people edit, as opposed to exports such as CSV. */
export const EDITABLE_EXTENSIONS = `${EXTENSIONS_BY_FAMILY.wordProcessing},
  xls, xlsx, xlsm, xlsb, ods, numbers, ppt, pptx, pptm, odp, key`;

/** What cameras and recorders write, always as a series. */
export const CAPTURE_EXTENSIONS = `jpg, jpeg, heic, heif, dng, cr2, cr3, nef, arw, mp4, mov, m4a, mp3, wav`;
