import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { idField } from './fields';

export const paperSizes = ['letter', 'a4'] as const;
export type PaperSize = (typeof paperSizes)[number];

const paperQuery = z.object({ paper: z.enum(paperSizes).default('letter') });

/** A whole HTML document, pictures included, for the device's own printing. */
const printable = z.object({ html: z.string() });

const joinLinkReply = z.object({
  link: z.string(),
  /** A square of `size` units, and the SVG path of its dark modules. */
  qrCode: z.object({ size: z.number(), path: z.string() }),
});
export type JoinLink = z.infer<typeof joinLinkReply>;

export const printingEndpoints = {
  'GET /admin/paper-directory': {
    query: paperQuery.extend({ groupId: idField.optional() }),
    reply: printable,
  },
  'GET /admin/join-link': { reply: joinLinkReply },
  'GET /admin/join-notice': { query: paperQuery, reply: printable },
} satisfies Endpoints;
