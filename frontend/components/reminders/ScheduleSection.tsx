import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { describeAlerts } from '../../i18n/describeAlerts';
import { describeSchedule } from '../../i18n/describeSchedule';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { TextRow } from './TextRow';

interface Props {
  reminder: Reminder;
}

export function ScheduleSection({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isInDeviceZone = useAppState(({ timeZone }) => timeZone === reminder.timezone);
  const categoryName = useAppState(({ data }) => data.categories.find(({ id }) => id === reminder.categoryId)?.name);

  return (
    <Section title={t('detail.schedule.title')}>
      <RowGroup>
        <TextRow
          icon={reminder.recurrence === 'none' ? 'calendar' : 'repeat'}
          label={t('detail.schedule.repeats')}
          text={describeSchedule(reminder, t, format)}
        />
        {(reminder.timezoneMode === 'fixed' || !isInDeviceZone) && (
          <TextRow icon="earth" label={t('detail.schedule.timeZone')} text={reminder.timezone.replace(/_/g, ' ')} />
        )}
        <TextRow icon="bell-ring" label={t('detail.schedule.alerts')} text={describeAlerts(reminder, t, format)} />
        {categoryName !== undefined && (
          <TextRow icon="shape" label={t('detail.schedule.category')} text={categoryName} />
        )}
      </RowGroup>
    </Section>
  );
}
