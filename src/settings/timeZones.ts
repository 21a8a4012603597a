import type { Schemas } from '@/api/types';
import { normalizeText } from '@/contacts/search';

export type TimeZone = Schemas['TimeZoneSchema'];

export function getCityName(timeZoneName: string): string {
  return timeZoneName.slice(timeZoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** For example "Asia · GMT+5:30". */
export function describeTimeZone({ name, utcOffsetMin }: TimeZone): string {
  const hours = Math.floor(Math.abs(utcOffsetMin) / 60);
  const minutes = Math.abs(utcOffsetMin) % 60;
  const offset = `${utcOffsetMin < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
  const areas = name.replaceAll('_', ' ').split('/').slice(0, -1);
  return [...areas, utcOffsetMin === 0 ? 'GMT' : `GMT${offset}`].join(' · ');
}

/** The zones that match `query`: those of `pinnedNames` first, then by city. */
export function searchTimeZones(
  zones: TimeZone[],
  query: string,
  pinnedNames: string[],
): TimeZone[] {
  const text = normalizeText(query).replaceAll(' ', '_');
  const getSortKey = ({ name }: TimeZone) =>
    `${pinnedNames.includes(name) ? 0 : 1}${getCityName(name)}`;
  return zones
    .filter(({ name }) => name.toLowerCase().includes(text))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
