import type { Language, PaperSize } from '@church-directory/core';
import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly text: string) {}
}

type Content = Markup | string | null | undefined | false | Content[];

function written(content: Content): string {
  if (Array.isArray(content)) return content.map(written).join('');
  return content instanceof Markup ? content.text : escapeHtml(content || '');
}

/** A template whose values stay text, unless they are markup themselves. */
export function markup(pieces: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(String.raw({ raw: pieces }, ...values.map(written)));
}

/** It names no font, so that the device finds one for every script. */
const BASE_STYLE = `
  body { margin: 0; font: 10.5pt/1.3 system-ui, sans-serif; color: #000; overflow-wrap: break-word; }
  h1, h2, p { margin: 0; }`;

/** A whole page that needs nothing from the network. */
export function printedPage(page: {
  title: string;
  language: Language;
  paper: PaperSize;
  style: string;
  body: Markup;
}): string {
  const style = new Markup(
    `@page { size: ${page.paper}; margin: 15mm; } ${BASE_STYLE} ${page.style}`,
  );
  return markup`<!doctype html><html lang="${page.language}"><head><meta charset="utf-8"><title>${page.title}</title><style>${style}</style></head><body>${page.body}</body></html>`
    .text;
}
