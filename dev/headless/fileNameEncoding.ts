import { isUtf8 } from "node:buffer";

// A POSIX file name is any byte sequence. A name that is not valid UTF-8 is
// exposed with each non-ASCII byte as a private-use character, which is
// reversible and, unlike a lone surrogate, survives SQLite and JSON.
const ESCAPE_OFFSET = 0xef00;
const ESCAPED_BYTE_PATTERN = /[\uef80-\uefff]/;

export function decodeFileName(bytes: Buffer): string {
  const name = bytes.toString("utf8");
  if (isUtf8(bytes) && !ESCAPED_BYTE_PATTERN.test(name)) return name;
  return Array.from(bytes, (byte) =>
    String.fromCharCode(byte < 0x80 ? byte : ESCAPE_OFFSET + byte),
  ).join("");
}

/** The inverse of `decodeFileName`. It also accepts a path of such names. */
export function encodeFileName(name: string): Buffer {
  if (!ESCAPED_BYTE_PATTERN.test(name)) return Buffer.from(name);
  return Buffer.concat(
    Array.from(name, (character) =>
      ESCAPED_BYTE_PATTERN.test(character)
        ? Buffer.of(character.charCodeAt(0) - ESCAPE_OFFSET)
        : Buffer.from(character),
    ),
  );
}
