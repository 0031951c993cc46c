import ICAL from 'ical.js';

import { getOrCreate } from '../../getOrCreate';
import { addDays, DAY_MS, getWeekday, toDayNumber } from '../../time/dates';
import { getOffsetMs, toLocalDate } from '../../time/timeZones';
import type { ImportContext } from '../ImportEntry';
import { toKnownZone } from '../toKnownZone';
import { getText, listProperties, type Component } from './components';
import { ZONES_BY_WINDOWS_NAME } from './windowsZones';

const WEEKS_IN_YEAR = 53;
const TUESDAY = 2;

/** Returns the IANA zone of a TZID, or null when none is known. */
export type ZoneResolver = (zoneId: string) => string | null;

/** Returns null when ical.js cannot expand `definition`. */
function listOffsetsMs(definition: Component, dates: string[]): number[] | null {
  const rules = definition[2].flatMap((observance) => listProperties(observance, 'rrule'));
  // ical.js expands every transition since DTSTART, which Outlook sets to 1601.
  const isYearly = rules.every((rule) => (rule[3] as { freq?: string }).freq === 'YEARLY');
  if (definition[2].length === 0 || !isYearly) return null;
  try {
    const zone = new ICAL.Timezone(new ICAL.Component(definition));
    return dates.map((date) => zone.utcOffset(ICAL.Time.fromDateString(date)) * 1000);
  } catch {
    // The entries in this zone are then listed with `unknownTimeZone`.
    return null;
  }
}

/** Finds a zone with the offsets of `definition` in each week of the coming year, preferring the device's. */
function findEquivalentZone(definition: Component, { now, timeZone }: ImportContext): string | null {
  const today = toLocalDate(now, timeZone);
  // Clocks change between Thursday and Sunday, so local and UTC midnight of a Tuesday have the same offset.
  const tuesday = addDays(today, TUESDAY - getWeekday(today));
  const dates = Array.from({ length: WEEKS_IN_YEAR }, (_, week) => addDays(tuesday, week * 7));
  const offsetsMs = listOffsetsMs(definition, dates);
  if (!offsetsMs) return null;
  const isEquivalent = (zone: string): boolean =>
    dates.every((date, index) => getOffsetMs(zone, toDayNumber(date) * DAY_MS) === offsetsMs[index]);
  return [timeZone, ...ZONES_BY_WINDOWS_NAME.values()].find(isEquivalent) ?? null;
}

/** `definitions` are the file's VTIMEZONE components. */
export function createZoneResolver(definitions: Component[], context: ImportContext): ZoneResolver {
  const definitionsById = new Map(definitions.map((definition) => [getText(definition, 'tzid'), definition]));
  const zonesById = new Map<string, string | null>();
  return (zoneId) =>
    getOrCreate(zonesById, zoneId, () => {
      const definition = definitionsById.get(zoneId);
      const namedZone = toKnownZone(ZONES_BY_WINDOWS_NAME.get(zoneId) ?? zoneId);
      return namedZone ?? (definition ? findEquivalentZone(definition, context) : null);
    });
}
