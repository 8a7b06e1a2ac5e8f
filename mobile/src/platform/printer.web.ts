import type { Printer } from './printer';

// The document is put into the app's own page, since phones' browsers print that and not a frame in it.
const ID = 'to-print';
const IN_PLACE_OF_THE_APP = `
  html, body { height: auto !important; overflow: visible !important; background: none !important; }
  body > :not(#${ID}) { display: none !important; }
  #${ID} { display: block; }`;

export const printer: Printer = {
  async print(html) {
    printer.clear();
    const page = new DOMParser().parseFromString(html, 'text/html');
    const style = Object.assign(document.createElement('style'), {
      media: 'print',
      textContent: `${page.querySelector('style')?.textContent} ${IN_PLACE_OF_THE_APP}`,
    });
    const sheet = Object.assign(document.createElement('div'), { id: ID, hidden: true });
    sheet.append(style, ...page.body.childNodes);
    document.body.append(sheet);
    await Promise.all([...sheet.querySelectorAll('img')].map(whenLoaded));
    window.print();
  },
  clear: () => document.getElementById(ID)?.remove(),
};

function whenLoaded(image: HTMLImageElement): Promise<unknown> {
  return image.complete
    ? Promise.resolve()
    : new Promise((resolve) => (image.onload = image.onerror = resolve));
}
