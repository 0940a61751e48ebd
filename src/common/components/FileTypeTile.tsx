import type { ReactElement } from "react";
import { IconTile, type IconTileProps } from "./IconTile";

const FILE_TYPES: [extensionPattern: RegExp, tile: IconTileProps][] = [
  [/\.(docx?|odt|rtf|pages)$/i, { icon: "file-word-outline", tone: "info" }],
  [
    /\.(xls[xm]?|ods|csv|numbers)$/i,
    { icon: "file-excel-outline", tone: "success" },
  ],
  [/\.(pptx?|odp|key)$/i, { icon: "file-powerpoint-outline", tone: "warning" }],
  [/\.pdf$/i, { icon: "file-pdf-box", tone: "error" }],
  [
    /\.(jpe?g|png|gif|heic|webp|tiff?|svg|psd)$/i,
    { icon: "file-image-outline", tone: "accent" },
  ],
  [/\.(zip|rar|7z|gz|tar)$/i, { icon: "zip-box-outline", tone: "neutral" }],
];

const OTHER_FILE_TILE: IconTileProps = {
  icon: "file-document-outline",
  tone: "neutral",
};

export function FileTypeTile({ fileName }: { fileName: string }): ReactElement {
  const fileType = FILE_TYPES.find(([pattern]) => pattern.test(fileName));
  return <IconTile {...(fileType?.[1] ?? OTHER_FILE_TILE)} />;
}
