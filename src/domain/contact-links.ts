import type { Schemas } from '@/api/types';

/** A contact detail, with the URL that opens it in another app. */
export interface ContactLink {
  kind: 'phone' | 'email' | 'map';
  /** The detail as the advisor reads it. */
  lines: string[];
  /** Null when the text on file is not a number that can be dialed. */
  url: string | null;
}

const PHONE_NUMBER_PATTERN =
  /([+\d][\d\s()./\u2010-\u2015-]{5,}\d)(?:[\s,;(]*(?:ext\w*?|x|#)\W*(\d+))?/i;
const DIALABLE_PATTERN = /^(\+\d{7,15}|1?\d{10}|\d{7})$/;
const US_NUMBER_PATTERN = /^(?:\+?1)?[\s(.-]*(\d{3})[\s).-]*(\d{3})[\s.-]*(\d{4})$/;

/** Only digits reach the dialer: "*" and "#" would make the number a carrier command. */
export function createPhoneLink(phone: string): ContactLink {
  const [, number = '', extension] = PHONE_NUMBER_PATTERN.exec(phone) ?? [];
  // The "(0)" in "+44 (0)20" is not dialed from abroad.
  const digits = number.replace('(0)', '').replace(/[^+\d]/g, '');
  // A comma makes the dialer pause before the extension.
  const url = extension ? `tel:${digits},${extension}` : `tel:${digits}`;
  return {
    kind: 'phone',
    lines: [phone.replace(US_NUMBER_PATTERN, '($1) $2-$3')],
    url: DIALABLE_PATTERN.test(digits) ? url : null,
  };
}

export function createEmailLink(email: string): ContactLink {
  const recipient = encodeURIComponent(email).replace('%40', '@');
  return { kind: 'email', lines: [email], url: `mailto:${recipient}` };
}

/** Returns null for an empty address. `platform` is React Native's `Platform.OS`. */
export function createMapLink(address: Schemas['Address'], platform: string): ContactLink | null {
  const region = [address.state, address.zip].filter(Boolean).join(' ');
  const locality = [address.city, region].filter(Boolean).join(', ');
  const lines = [address.line1 ?? '', locality].filter(Boolean);
  if (lines.length === 0) return null;
  const baseUrl = platform === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
  return { kind: 'map', lines, url: `${baseUrl}?q=${encodeURIComponent(lines.join(', '))}` };
}
