const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)';
const DAYS = `${DAY}(?:\\s*[-,]\\s*${DAY})*`;
const CLOCK = '\\d\\d?:\\d\\d';
const RANGE = `${CLOCK}\\s*-\\s*${CLOCK}`;
const WEEKLY_RULE = `${DAYS}:?\\s*(?:${RANGE}(?:\\s*,\\s*${RANGE})*|off|closed)`;

const MISSING_COMMA = new RegExp(`(?<=${RANGE})\\s+(?=${RANGE})`, 'g');
const STRAY_COMMA = new RegExp(`(?<=\\b${DAY}),\\s*(?=\\d\\d?:)`, 'gi');
const ONLY_WEEKLY_RULES = new RegExp(`^(?:${WEEKLY_RULE}[;,\\s]*)+$`, 'i');
const MISSING_SEPARATOR = new RegExp(`(?<=\\d|off|closed)\\s*(?=${DAY})`, 'gi');
const SHORT_HOURS = /\b(\d\d?)(:\d\d\s*-\s*)(\d\d?)(?=:\d\d(?!\s*[ap]\.?m))/gi;
const LAST_ADMISSION = /\s*"last (admission|entry|order)[^"]*"/gi;
const OPEN_DAILY = /^open\s+(daily\s+)?(?=\d)/i;

/** "18:00-2:00" and "9:00-0:00" are on the 24-hour clock, while "9:00-5:00" may not be. */
function padIfPlain(range: string, opens: string, between: string, closes: string): string {
  const isPlain = Number(opens) > 12 || Number(opens) === 0 || Number(closes) === 0;
  return isPlain ? opens.padStart(2, '0') + between + closes.padStart(2, '0') : range;
}

/**
 * A carelessly typed value in proper syntax. Where rules run together there are two ways to write
 * it, since a later rule may replace an earlier one's hours or add to them.
 */
export function tidyHours(hours: string): string[] {
  const tidied = hours
    .normalize('NFKC')
    .replace(/[–—~〜]/g, '-')
    .replace(/\bThu\b/gi, 'Th')
    .replace(OPEN_DAILY, '')
    .replace(LAST_ADMISSION, '')
    .replace(STRAY_COMMA, ' ')
    .replace(MISSING_COMMA, ',')
    .replace(SHORT_HOURS, padIfPlain);
  return ONLY_WEEKLY_RULES.test(tidied)
    ? ['; ', ', '].map(separator => tidied.replace(MISSING_SEPARATOR, separator))
    : [tidied];
}
