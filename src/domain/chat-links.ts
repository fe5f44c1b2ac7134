import type { MessagingApp } from './model';
import { wellFormed } from './text';

export interface Chat {
  app: MessagingApp;
  /** E.164. */
  phone: string;
  text: string;
}

type Forms = Record<MessagingApp, (digits: string, text: string) => string>;

// Android reads the text after "?" and iOS after "&", and a scanned code must serve both.
const sms: Forms['sms'] = (digits, text) => `sms:+${digits}?&body=${text}`;

const APP_LINKS: Forms = {
  whatsapp: (digits, text) => `whatsapp://send?phone=${digits}&text=${text}`,
  telegram: (digits, text) => `tg://resolve?phone=${digits}&text=${text}`,
  sms,
};

const PUBLIC_LINKS: Forms = {
  whatsapp: (digits, text) => `https://wa.me/${digits}?text=${text}`,
  telegram: (digits, text) => `https://t.me/+${digits}?text=${text}`,
  sms,
};

// A quote or bracket, which encodeURIComponent leaves, can cut a link short where it is pasted.
const encode = (text: string): string =>
  encodeURIComponent(wellFormed(text)).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

const linkIn =
  (forms: Forms) =>
  ({ app, phone, text }: Chat): string =>
    forms[app](phone.slice(1), encode(text));

/** Opens a chat on this phone. Unlike a web link, it fails when the app is missing. */
export const chatLink = linkIn(APP_LINKS);

/** Opens a chat on anyone's phone, from a QR code or a post. */
export const publicLink = linkIn(PUBLIC_LINKS);

// The most that 69 modules hold. A denser code no longer scans from a phone's screen.
const LONGEST_SCANNABLE = 331;

export const fitsQrCode = (link: string): boolean => link.length <= LONGEST_SCANNABLE;
