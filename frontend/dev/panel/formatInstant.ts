const FORMAT_OPTIONS = {
  time: { hour: '2-digit', minute: '2-digit' },
  date: { dateStyle: 'full' },
  dateTime: { weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatInstant(instant: number, timeZone: string, format: keyof typeof FORMAT_OPTIONS): string {
  return new Date(instant).toLocaleString('en-GB', { ...FORMAT_OPTIONS[format], timeZone });
}
