import type { JoinLink, Language, PaperSize } from '@church-directory/core';
import { encode } from 'uqr';
import type { Context } from '../../context';
import { joinNoticeWording as wording } from '../../i18n/printing';
import type { Member } from '../auth/caller';
import { markup, printedPage } from './html';

export function joinLinkOf({ config }: Context, { church }: Member): JoinLink {
  const link = `${config.publicUrl}/join?code=${church.joinCode}`;
  // The standard asks for a blank border of four modules.
  const { size, data } = encode(link, { ecc: 'M', border: 4 });
  const modules = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { link, qrCode: { size, path: modules.join('') } };
}

const STYLE = `
  .notice { max-width: 125mm; margin: 0 auto; padding: 10mm; border: 1pt dashed #777; text-align: center; font-size: 14pt; }
  .notice h1 { font-size: 26pt; color: #005480; }
  .notice h2 { font-size: 17pt; }
  .notice p { margin-top: 4mm; }
  .notice svg { width: 70mm; height: 70mm; }
  .notice b { display: block; font-size: 16pt; }
  .notice .code { font: bold 28pt monospace; letter-spacing: 2mm; }
  .notice .small { font-size: 11pt; }`;

/** A notice to cut out for the bulletin or the board. */
export function joinNotice(
  context: Context,
  admin: Member,
  paper: PaperSize,
  language: Language,
): string {
  const { name, joinCode } = admin.church;
  const { qrCode } = joinLinkOf(context, admin);
  const title = wording.title[language];
  const body = markup`<div class="notice">
    <h2 dir="auto">${name}</h2>
    <h1>${title}</h1>
    <p>${wording.scan[language]}</p>
    <svg viewBox="${`0 0 ${qrCode.size} ${qrCode.size}`}" shape-rendering="crispEdges"><path d="${qrCode.path}"/></svg>
    <p>${wording.open[language]}<b>${context.config.publicUrl}</b></p>
    <p>${wording.code[language]}<b class="code">${joinCode}</b></p>
    <p class="small">${wording.approval[language]}</p>
  </div>`;
  return printedPage({ title, language, paper, style: STYLE, body });
}
