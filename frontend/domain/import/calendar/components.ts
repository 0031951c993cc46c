import ICAL from 'ical.js';

/** A property in jCal form (RFC 7265), which is what `ICAL.parse` returns. */
export type Property = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], components: Component[]];

export interface ComponentText {
  isTimeZone: boolean;
  text: string;
}

const FOLD = /\n[ \t]/g;
const COMPONENT_START = /^BEGIN:(VEVENT|VTODO|VJOURNAL|VTIMEZONE)[ \t]*$/gim;
const COMPONENT_END = /^END:(VEVENT|VTODO|VJOURNAL|VTIMEZONE)[ \t]*$/im;
/** It repeats LOCATION, and Apple leaves the line breaks of its address unescaped, which ical.js refuses. */
const APPLE_MAP_DATA = /^X-APPLE-STRUCTURED-LOCATION.*(?:\n(?![A-Z-]+[:;]).*)*/gm;

/** Splits `calendarText`, whose lines end in LF, so that a malformed component cannot spoil the others. */
export function splitComponents(calendarText: string): ComponentText[] {
  const text = calendarText.replace(FOLD, '');
  const starts = [...text.matchAll(COMPONENT_START)];
  return starts.map((start, index) => ({
    isTimeZone: start[1]?.toUpperCase() === 'VTIMEZONE',
    text: text.slice(start.index, starts[index + 1]?.index),
  }));
}

/** Returns null when the component is malformed or cut short. */
export function parseComponent({ text }: ComponentText): Component | null {
  const end = COMPONENT_END.exec(text);
  if (!end) return null;
  const lines = text
    .slice(0, end.index + end[0].length)
    .replace(APPLE_MAP_DATA, '')
    .split('\n');
  try {
    return ICAL.parse(lines.map((line) => line.trimEnd()).join('\n')) as Component;
  } catch {
    // ical.js throws ParserError, Error or TypeError, depending on the line.
    return null;
  }
}

/** Returns the raw title of a component that `parseComponent` refused. */
export function findRawSummary({ text }: ComponentText): string {
  return /^SUMMARY[^:\n]*:(.*)$/im.exec(text)?.[1] ?? '';
}

export function findProperty(component: Component, name: string): Property | undefined {
  return component[1].find((property) => property[0] === name);
}

export function listProperties(component: Component, name: string): Property[] {
  return component[1].filter((property) => property[0] === name);
}

export function listValues(property: Property): unknown[] {
  return property.slice(3);
}

/** Returns an empty string when the property is absent. */
export function getText(component: Component, name: string): string {
  return String(findProperty(component, name)?.[3] ?? '').trim();
}

/** Returns null when `value` is not an iCalendar duration. */
export function parseDurationMin(value: unknown): number | null {
  const text = String(value).trim().toUpperCase();
  const isDuration = /^[+-]?P(?=.*\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/.test(text);
  return isDuration ? Math.round(ICAL.Duration.fromString(text).toSeconds() / 60) : null;
}
