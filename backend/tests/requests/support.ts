import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

export const picture = (width = 60, height = 40, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A valid black PNG of one bit a pixel, a few dozen kilobytes however large it is once decoded. */
export function pixelBomb(side) {
  const chunk = (type, data) => {
    const bytes = Buffer.alloc(data.length + 12);
    bytes.writeUInt32BE(data.length);
    bytes.write(type, 4);
    data.copy(bytes, 8);
    bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
    return bytes;
  };
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0]);
  header.writeUInt32BE(side);
  header.writeUInt32BE(side, 4);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(Buffer.alloc((side / 8 + 1) * side))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A multipart form: bytes become a file that claims to be a JPEG, and the rest JSON. */
export function formOf(parts) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value))
      form.append(name, new Blob([value], { type: 'image/jpeg' }), 'photo.jpg');
    else form.append(name, JSON.stringify(value));
  }
  return form;
}

export const approve = (admin, id, body = {}) => admin.post(`/admin/requests/${id}/approve`, body);
export const reject = (admin, id, reason = 'Please call the office.') =>
  admin.post(`/admin/requests/${id}/reject`, { reason });
export const inboxOf = async (church) => (await church.admin.get('/admin/inbox')).body;
export const meOf = async (user) => (await user.get('/me')).body;

export const logOf = (server, church) =>
  server.db.actionLog.findMany({ where: { churchId: church.id }, orderBy: { id: 'asc' } });
