import { isValidTimeZone } from '../time/timeZones';

/** Matches at the end, since some producers add a prefix: `/mozilla.org/20050126_1/Europe/Paris`. */
const IANA_NAME =
  /(?:Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific|Etc|US|Canada)(?:\/[\w+-]{1,24}){1,2}$/;
const UTC_NAME = /^(?:Etc\/)?(?:UTC|GMT|Z)$/i;

/**
 * Returns the IANA zone that `name` spells, or undefined. `isValidTimeZone` alone would also accept a label such as
 * "(UTC+01:00) Paris", as a fixed offset without daylight saving time.
 */
export function toKnownZone(name: string): string | undefined {
  if (UTC_NAME.test(name)) return 'UTC';
  const zone = IANA_NAME.exec(name)?.[0];
  return zone !== undefined && isValidTimeZone(zone) ? zone : undefined;
}
