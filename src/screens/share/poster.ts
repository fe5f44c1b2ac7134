import { toString as drawQrCode } from 'qrcode';

interface Poster {
  link: string;
  shopName: string;
  headline: string;
  hint: string;
  contact: string;
}

const escaped = (text: string): string =>
  text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

// Sized by the page's width, so it fills one sheet of A4 or Letter. Printers leave backgrounds out.
const STYLE = `
  @page { margin: 6mm }
  body { margin: 4vw; color: #211b15; font: 3.2vw/1.3 Georgia, serif; text-align: center; overflow-wrap: anywhere }
  main { border: 1.2vw double #7d2228; padding: 5vw 4vw }
  h1 { margin: 0; font-size: 6vw; line-height: 1.15 }
  h2 { margin: 2.5vw 0 0; color: #7d2228; font-size: 4.6vw }
  svg { display: block; width: 66vw; height: 66vw; margin: 1vw auto }
  p { margin: 0 0 1.5vw }`;

/** A page for the mirror, as HTML. */
export async function drawPoster({
  link,
  shopName,
  headline,
  hint,
  contact,
}: Poster): Promise<string> {
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${escaped(shopName)}</title><style>${STYLE}</style>
    <main>
      <h1>${escaped(shopName)}</h1>
      <h2>${escaped(headline)}</h2>
      ${await drawQrCode(link, { type: 'svg' })}
      <p>${escaped(hint)}</p>
      <strong>${escaped(contact)}</strong>
    </main>`;
}
