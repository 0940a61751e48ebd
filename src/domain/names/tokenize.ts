import { isRevisedKindWord } from "./documentKind";
import { UNSPACED_SUFFIXES, isUnspacedScript } from "./lexicon";
import { foldText, isAscii } from "./normalizeText";
import type { Token } from "./segment";

// A token is a word or one hump of a camel-case word, a run of digits, a run
// of capitals (which ends before the "v2" of "FINALv2"), or a symbol.
const ASCII_TOKEN_PATTERN =
  /([A-Z]?[a-z]+[+#]*|\d+|[A-Z]+(?=v\d|[^a-z]|$)[+#]*|[+$%])/;
// As above, plus date characters and runs of letters that have no case.
const TOKEN_PATTERN =
  /(\d+|\p{Lu}?\p{Ll}[\p{Ll}\p{M}]*[+#]*|\p{Lu}[\p{Lu}\p{M}]*(?=v\d|\P{Ll}|$)[+#]*|(?<=\d)[年月日]|[\p{Lo}\p{Lm}\p{Lt}\p{M}]+|[+%\p{N}\p{Sc}\p{So}])/u;

// Few words end in "v" after these letters, unlike "interv" or "Ivanov".
const JOINED_VERSION_PATTERN = /^[a-z]{3,}(?:[^aeioulr]|al)v$/i;
const MAX_SUFFIX_LENGTH = 6;

function splitUnspacedWord(word: string): string[] {
  const maxLength = Math.min(word.length, MAX_SUFFIX_LENGTH);
  for (let length = maxLength; length > 1; length -= 1) {
    const suffix = word.slice(-length);
    if (UNSPACED_SUFFIXES.has(suffix)) {
      return [...splitUnspacedWord(word.slice(0, -length)), suffix];
    }
  }
  return word === "" ? [] : [word];
}

function createToken(
  text: string,
  start: number,
  end: number,
  separator: string,
): Token {
  const firstCharacter = text.charAt(0);
  const kind =
    firstCharacter >= "0" && firstCharacter <= "9" ? "number" : "word";
  return { kind, text, start, end, separator };
}

/** Splits the "v" off the word before the number in "reportv2". */
function splitJoinedVersion(tokens: Token[]): void {
  const word = tokens[tokens.length - 1];
  if (!word?.text.endsWith("v")) return;
  const title = word.text.slice(0, -1);
  if (!JOINED_VERSION_PATTERN.test(word.text) && !isRevisedKindWord(title))
    return;
  word.text = title;
  word.end -= 1;
  tokens.push(createToken("v", word.end, word.end + 1, ""));
}

/** Splits `text`, which must be in NFKC form, into folded tokens. */
export function tokenize(text: string): Token[] {
  const isAsciiText = isAscii(text);
  // Separators are at the even indexes and tokens at the odd ones.
  const pieces = text.split(isAsciiText ? ASCII_TOKEN_PATTERN : TOKEN_PATTERN);
  const tokens: Token[] = [];
  let offset = 0;
  for (let index = 1; index < pieces.length; index += 2) {
    let separator = pieces[index - 1] ?? "";
    const piece = pieces[index] ?? "";
    offset += separator.length;
    if (isAsciiText || !isUnspacedScript(piece)) {
      const folded = isAsciiText ? piece.toLowerCase() : foldText(piece);
      const token = createToken(
        folded,
        offset,
        offset + piece.length,
        separator,
      );
      if (token.kind === "number" && separator === "")
        splitJoinedVersion(tokens);
      tokens.push(token);
      offset = token.end;
      continue;
    }
    for (const word of splitUnspacedWord(piece)) {
      tokens.push(
        createToken(foldText(word), offset, offset + word.length, separator),
      );
      offset += word.length;
      separator = "";
    }
  }
  return tokens;
}
