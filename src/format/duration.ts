function splitDuration(durationSec: number) {
  const totalSec = Math.max(0, Math.floor(durationSec));
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** "48 s", "4 min 12 s" or "1 h 5 min". */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  if (minutes > 0) return seconds > 0 ? `${minutes} min ${seconds} s` : `${minutes} min`;
  return `${seconds} s`;
}

/** "0:42" or "1:02:03"; "00:42" with `padMinutes`, so that a running timer keeps its width. */
export function formatTimer(durationSec: number, { padMinutes = false } = {}): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours > 0) return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return `${padMinutes ? padTwoDigits(minutes) : minutes}:${padTwoDigits(seconds)}`;
}
