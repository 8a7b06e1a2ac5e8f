import { isUtf8 } from 'node:buffer';
import { oldEncodings, type EncodingQuestion, type OldEncoding } from '@church-directory/core';
import iconv from 'iconv-lite';
import { Refusal } from '../../../refusal';

/** Workbooks (zip, OLE), PDF, RTF, web pages, PNG, JPEG, GIF, WebP and HEIC. */
const OTHER_FORMAT = /^(PK\W|\xd0\xcf|%PDF|\{\\rtf|<[?!a-z]|\x89PNG|\xff\xd8|GIF8|RIFF|.{4}ftyp)/s;
const LONGEST_SAMPLE_WORD = 24;

/** UTF-16 starts with its byte-order mark, or with a zero byte beside each Latin letter. */
function unicodeOf(bytes: Buffer): 'utf-8' | 'utf-16le' | 'utf-16be' | undefined {
  const start = bytes.toString('hex', 0, 2);
  if (/^(fffe|..00)$/.test(start)) return 'utf-16le';
  if (/^(feff|00..)$/.test(start)) return 'utf-16be';
  return isUtf8(bytes) ? 'utf-8' : undefined;
}

/** Each encoding's reading of a few words, chosen so that no two encodings on offer look alike. */
function questionOf(bytes: Buffer): EncodingQuestion {
  const words = bytes
    .toString('latin1')
    .split(/[\0- ,;|"]+/)
    .filter((word) => /[^ -~]/.test(word));
  const accented = Buffer.from(
    [...new Set(words)].map((word) => word.slice(0, LONGEST_SAMPLE_WORD)).join(' '),
    'latin1',
  );
  const offered: { encoding: OldEncoding; reading: string[] }[] = [];
  const telling = new Set([0]);
  for (const encoding of oldEncodings) {
    const text = iconv.decode(accented, encoding);
    if (/[\p{Cc}\ufffd]/u.test(text)) continue;
    const reading = text.split(' ');
    const differsAt = offered.map((other) =>
      reading.findIndex((word, at) => word !== other.reading[at]),
    );
    if (differsAt.includes(-1)) continue;
    for (const at of differsAt) telling.add(at);
    offered.push({ encoding, reading });
  }
  return offered.map(({ encoding, reading }) => ({
    encoding,
    sample: [...telling].map((at) => reading[at]).join(', '),
  }));
}

/**
 * Bytes do not say which old encoding they are in, and on lists of names detectors often guess
 * wrong (Muñoz becomes Muńoz). So a file that is not Unicode comes with a question for the admin.
 */
export function decodeText(
  bytes: Buffer,
  chosen: OldEncoding = 'windows-1252',
): { text: string; encodingQuestion: EncodingQuestion | null } {
  if (OTHER_FORMAT.test(bytes.toString('latin1', 0, 8))) throw new Refusal('csv_not_text');
  const unicode = unicodeOf(bytes);
  const text = iconv.decode(bytes, unicode ?? chosen);
  if (/[^\P{Cc}\s]{4}/u.test(text.slice(0, 1000))) throw new Refusal('csv_not_text');
  return { text, encodingQuestion: unicode ? null : questionOf(bytes) };
}
