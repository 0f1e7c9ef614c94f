const BASE_READING_TIME_MS = 1500;
// About 100 words a minute, the pace of an eight-year-old.
const CHARACTER_READING_TIME_MS = 90;

export function estimateReadingTimeMs(text: string): number {
  return BASE_READING_TIME_MS + text.length * CHARACTER_READING_TIME_MS;
}
