import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** Below this, a reply is cheap enough for the usual compression. */
const LARGE_BYTES = 32_000;
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);

/** A JSON object's text up to its last comma, and the start of a gzip stream that holds it. */
interface Opening {
  text: Buffer;
  packed?: Promise<{ blocks: Buffer; checksum: number }>;
}

const openings = new WeakMap<object, Opening>();

function openingOf(shared: object): Opening {
  let opening = openings.get(shared);
  if (!opening) {
    const text = Buffer.from(JSON.stringify(shared));
    text.write(',', text.length - 1);
    openings.set(shared, (opening = { text }));
  }
  return opening;
}

async function gzipWithEnding(opening: Opening, ending: Buffer): Promise<Buffer[]> {
  // Flushed but not finished, so that more blocks may follow (RFC 1951, 1952).
  opening.packed ??= promisify(deflateRaw)(opening.text, {
    level: 2,
    chunkSize: 256_000,
    finishFlush: constants.Z_SYNC_FLUSH,
  }).then((blocks) => ({ blocks, checksum: crc32(opening.text) }));
  const { blocks, checksum } = await opening.packed;
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(ending, checksum), 0);
  trailer.writeUInt32LE(opening.text.length + ending.length, 4);
  return [GZIP_HEADER, blocks, deflateRawSync(ending), trailer];
}

function takesGzip({ request }: FastifyReply): boolean {
  return /\bgzip\s*(,|$|;\s*q=(1|0\.0*[1-9]))/.test(String(request.headers['accept-encoding']));
}

/**
 * Answers `{ ...shared, ...own }`, neither of them empty, and has the reply's bytes ready. However many
 * replies hold the same `shared` object, it is serialised and compressed once. Doing both for each
 * of a large church's devices takes several cores, and their polls time out.
 */
export async function withSharedJson<Shared extends object, Own extends object>(
  reply: FastifyReply,
  shared: Shared,
  own: Own,
): Promise<Shared & Own> {
  const opening = openingOf(shared);
  const ending = Buffer.from(JSON.stringify(own).slice(1));
  let pieces: Buffer[] = [opening.text, ending];
  if (opening.text.length > LARGE_BYTES && takesGzip(reply)) {
    pieces = await gzipWithEnding(opening, ending);
    reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  }
  // Fastify's manual lets a serializer answer bytes, though its types say text.
  const bytes = Buffer.concat(pieces) as unknown as string;
  reply.type('application/json; charset=utf-8').serializer(() => bytes);
  return { ...shared, ...own };
}
