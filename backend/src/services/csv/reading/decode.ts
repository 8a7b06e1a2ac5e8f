import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { Refusal } from '../../../refusal';

const SAMPLE_BYTES = 65_536;

/** What a wrong encoding makes of a word. */
const GARBLED = [
  // A control character, or a symbol against a letter.
  /[\p{Cc}\ufffd]/u,
  /\p{L}[^\p{L}\p{M}\0-\x7f’´”»°…–—·]|[^\p{L}\p{M}\0-\x7f‘’´“«¿¡–—·]\p{L}|[ªº]\p{L}/u,
  // An accented capital among small letters.
  /\p{Ll}(?![A-Z])\p{Lu}|\p{Lu}(?![A-Z])\p{Lu}\p{Ll}|(?![A-Z])\p{Lu}\p{Lu}\p{Ll}/u,
  // Nothing but accents and symbols, or two scripts in one word.
  /[À-ž]{4}|^[¡-ž‘-›]{2,}$/u,
  /[a-z][^\0-\u036f\P{L}]|[^\0-\u036f\P{L}][a-z]/u,
  // The Slavic -ić, řá and Č, as Windows-1252 reads them.
  /iæ$|ø[áí]|^È\p{Ll}{3}/u,
  // A Mac's ñ, ó and -ía, likewise.
  /^\p{Lu}\p{Ll}*[–—]\p{Ll}|\p{Ll}{3}’a$/u,
];

function readsWell(text: string): boolean {
  // Turkish ı, ğ and ş come out as Icelandic letters, but without Icelandic vowels.
  if (/[ýðþÝÞ]/.test(text) && !/[áéíóúæø]/i.test(text)) return false;
  const words = [...new Set(text.split(/[\s,;|"]+/))].filter((word) => /[^ -~]/.test(word));
  const garbled = words.filter((word) => GARBLED.some((sign) => sign.test(word)));
  return garbled.length <= words.length / 10;
}

/**
 * chardet goes by the letter pairs of prose. On lists of names it takes Spanish for Turkish and
 * Polish for Chinese, so what Excel writes in the Americas and western Europe is tried first.
 */
function encodingOf(bytes: Buffer): string | undefined {
  // In UTF-16, every other byte of a header in Latin letters is zero.
  const isWide = /\0.\0.\0/s.test(bytes.toString('latin1', 0, 200));
  if (isUtf8(bytes) && !isWide) return 'utf-8';
  const [best] = chardet.analyse(bytes.subarray(0, SAMPLE_BYTES));
  if (best?.name.startsWith('UTF-') && best.confidence === 100) return best.name;
  if (isWide) return 'utf-16';

  const accents = bytes.filter((byte) => byte >= 0x80);
  const mayBeMac = accents.filter((byte) => byte < 0xa0).length > accents.length / 2;
  const isTrusted = best?.confidence === 100 || /^windows-125[01]$/.test(best?.name ?? '');
  return ['windows-1252', mayBeMac && 'macintosh', isTrusted && best?.name]
    .filter((name) => typeof name === 'string')
    .find((name) => iconv.encodingExists(name) && readsWell(iconv.decode(bytes, name)));
}

/** Workbooks (zip, OLE), PDF, RTF, web pages, PNG, JPEG, GIF, WebP and HEIC. */
const OTHER_FORMAT = /^(PK\W|\xd0\xcf|%PDF|\{\\rtf|<[?!a-z]|\x89PNG|\xff\xd8|GIF8|RIFF|.{4}ftyp)/s;

export function decodeText(bytes: Buffer): string {
  if (OTHER_FORMAT.test(bytes.toString('latin1', 0, 8))) throw new Refusal('csv_not_text');
  const encoding = encodingOf(bytes);
  if (!encoding) throw new Refusal('csv_encoding');
  const text = iconv.decode(bytes, encoding);
  if (/[^\P{Cc}\s]{4}/u.test(text.slice(0, 1000))) throw new Refusal('csv_not_text');
  return text;
}
