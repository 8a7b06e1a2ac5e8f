import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer({ PUBLIC_URL: 'https://directory.example.org' });

async function scan(html) {
  const svg = /<svg.*<\/svg>/s
    .exec(html)[0]
    .replace('<svg', '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300"');
  const pixels = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), 300, 300)?.data;
}

test("the notice's QR code scans as the link with the current join code", async () => {
  const { admin } = await server.church();
  const { joinCode } = (await admin.post('/admin/church/join-code')).body;
  const link = `https://directory.example.org/join?code=${joinCode}`;
  const { html } = (await admin.get('/admin/join-notice')).body;
  expect(await scan(html)).toBe(link);
  expect(html).toContain(`>${joinCode}<`);
  expect((await admin.get('/admin/join-link')).body.link).toBe(link);
});
