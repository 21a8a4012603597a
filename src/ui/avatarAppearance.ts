import type { Tone } from './theme';

// Danger is left out: a red avatar reads as a missed call.
const AVATAR_TONES = ['secondary', 'warning', 'accent', 'success'] as const;
const HASH_MODULUS = 251;

/** Returns the first letters of the first and last words, or '' if no word starts with a letter. */
export function getInitials(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

export function getAvatarTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[(hash % HASH_MODULUS) % AVATAR_TONES.length] ?? 'accent';
}
