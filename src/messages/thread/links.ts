import { findPhoneNumbersInText } from 'libphonenumber-js/min/es6';
import { find as findLinks } from 'linkifyjs';

import { toDefaultCountry } from '@/format/phoneNumber';

export interface TextSpan {
  text: string;
  url?: string;
  phoneNumber?: string;
}

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;
// linkify builds its tables on first use, which most threads need not wait for.
const POSSIBLE_LINK_PATTERN = /[.:@]\S/;

/** Splits `text` at its web addresses, email addresses and phone numbers. */
export function splitLinks(text: string, region: string): TextSpan[] {
  const candidates = POSSIBLE_LINK_PATTERN.test(text)
    ? findLinks(text, { defaultProtocol: 'https' })
    : [];
  const links = candidates
    .filter(({ href }) => OPENABLE_URL_PATTERN.test(href))
    .map(({ start, end, href }) => ({ start, end, url: href }));
  const numbers = findPhoneNumbersInText(text, {
    defaultCountry: toDefaultCountry(region),
  }).map(({ startsAt, endsAt, number }) => ({
    start: startsAt,
    end: endsAt,
    phoneNumber: number.number,
  }));

  const spans: TextSpan[] = [];
  let offset = 0;
  for (const { start, end, ...target } of [...links, ...numbers].sort(
    (a, b) => a.start - b.start,
  )) {
    // Digits inside a link are part of it.
    if (start < offset) continue;
    spans.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), ...target });
    offset = end;
  }
  return [...spans, { text: text.slice(offset) }].filter((span) => span.text);
}
