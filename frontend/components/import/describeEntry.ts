import type { TFunction } from 'i18next';

import type { Adaptation, ImportEntry, Series } from '../../domain/import/ImportEntry';
import type { Formatters } from '../../i18n/createFormatters';
import { describeSchedule, getTimeZoneCity } from '../../i18n/describeSchedule';

const MAX_DESCRIBED_SERIES_COUNT = 4;

export function describeAdaptation(adaptation: Adaptation, t: TFunction, format: Formatters): string {
  if (adaptation.type === 'split') return t('import.adaptations.split', { count: adaptation.count });
  if (adaptation.type === 'listedDates') {
    return t('import.adaptations.listedDates', { date: format.formatDateWithYear(adaptation.date) });
  }
  return t(`import.adaptations.${adaptation.type}`, { text: 'text' in adaptation ? adaptation.text : '' });
}

function describeSeries(series: Series, deviceZone: string, t: TFunction, format: Formatters): string {
  const description = describeSchedule(series, t, format);
  const startsLater = series.recurrence !== 'none' && series.startDate > format.today;
  const schedule = startsLater
    ? t('import.preview.startsOn', { schedule: description, date: format.formatMediumDate(series.startDate) })
    : description;
  return series.timezone === deviceZone ? schedule : `${schedule} (${getTimeZoneCity(series.timezone)})`;
}

/** Returns the lines under an entry's title: its schedules and contents, or why it is not imported. */
export function describeEntry(entry: ImportEntry, deviceZone: string, t: TFunction, format: Formatters): string[] {
  if (entry.status === 'duplicate') return [];
  if (entry.status !== 'importable') return [t(`import.reasons.${entry.reason}`)];

  const { seriesList, categoryName, checklistTexts } = entry;
  const datedSeries = entry.isUndated ? [] : seriesList.slice(0, MAX_DESCRIBED_SERIES_COUNT);
  return [
    ...datedSeries.map((series) => describeSeries(series, deviceZone, t, format)),
    seriesList.length > MAX_DESCRIBED_SERIES_COUNT ? '…' : '',
    categoryName ? t('import.preview.category', { name: categoryName }) : '',
    checklistTexts.length > 0 ? t('import.preview.checklist', { count: checklistTexts.length }) : '',
  ].filter(Boolean);
}
