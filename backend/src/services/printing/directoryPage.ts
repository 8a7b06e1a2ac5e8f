import {
  fullName,
  isSameAddress,
  photoIdOf,
  type CalendarDate,
  type Language,
  type PaperSize,
  type Person,
} from '@church-directory/core';
import { directoryWording as wording } from '../../i18n/printing';
import type { Household } from './households';
import { markup, printedPage, type Markup } from './html';

interface PaperDirectory {
  church: string;
  group: string | undefined;
  date: CalendarDate;
  households: Household[];
  thumbnails: Map<string, string>;
  paper: PaperSize;
  language: Language;
}

// One column of blocks, since that is where every browser honours `break-inside`.
const styleWith = (footer: string) => `
  @page { @bottom-left { content: ${JSON.stringify(footer)}; font: 9pt sans-serif; } @bottom-right { content: counter(page); font: 9pt sans-serif; } }
  header { margin-bottom: 4mm; }
  header h1 { font-size: 22pt; color: #005480; }
  .household { padding: 2mm 0; border-top: 0.5pt solid #999; overflow: hidden; page-break-inside: avoid; break-inside: avoid; }
  .household h2 { display: inline; margin-right: 3mm; font-size: 13pt; }
  .household > img { float: right; width: 33mm; height: 22mm; margin-left: 2mm; object-fit: contain; }
  .people { display: flex; flex-wrap: wrap; }
  .person { display: flex; box-sizing: border-box; min-width: 72mm; max-width: 100%; padding: 1mm 2mm 0 0; }
  .person img { flex: none; width: 13mm; height: 13mm; margin-right: 2mm; border-radius: 50%; object-fit: cover; }
  .person div { min-width: 0; }
  .person small { font-size: 9.5pt; }`;

export function directoryPage({
  church,
  group,
  date,
  households,
  thumbnails,
  paper,
  language,
}: PaperDirectory): string {
  function photo({ photoUrl }: { photoUrl: string | null }): Markup | undefined {
    const picture = photoUrl && thumbnails.get(photoIdOf(photoUrl));
    return picture ? markup`<img alt="" src="${picture}">` : undefined;
  }
  const oneLine = (address: string) => address.replace(/,?\s*\n\s*/g, ', ');

  function personEntry(person: Person, { address }: Household): Markup {
    const lines = [
      person.otherNames && markup`<p>(<bdi>${person.otherNames}</bdi>)</p>`,
      person.phone && markup`<p>${person.phone}</p>`,
      person.email && markup`<p><small>${person.email}</small></p>`,
      person.address &&
        !isSameAddress(person.address, address) &&
        markup`<p><bdi>${oneLine(person.address)}</bdi></p>`,
    ];
    return markup`<div class="person">${photo(person)}<div><b><bdi>${fullName(person)}</bdi></b>${lines}</div></div>`;
  }

  const entries = households.map(
    (household) => markup`<section class="household">${photo(household)}
      <h2><bdi>${household.name}</bdi></h2> ${household.address && markup`<bdi>${oneLine(household.address)}</bdi>`}
      <div class="people">${household.people.map((person) => personEntry(person, household))}</div>
    </section>`,
  );
  const day = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' }).format(
    new Date(date),
  );
  const subject = group ?? wording.title[language];
  const body = markup`<header>
      <h1><bdi>${church}</bdi></h1>
      <h2><bdi>${subject}</bdi> · ${day}</h2>
      <p>${wording.confidential[language]}</p>
    </header>${entries.length > 0 ? entries : wording.nobody[language]}`;
  return printedPage({
    title: `${church} · ${subject}`,
    language,
    paper,
    style: styleWith(day),
    body,
  });
}
