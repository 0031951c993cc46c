import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useAppState, useStore } from '../../hooks/useStore';
import { describeInstant } from '../../i18n/describeOccurrence';
import { writeSnapshotIfDue } from '../../store/exportActions';
import { Banner } from '../Banner';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';

export function SnapshotSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const timeZone = useAppState((state) => state.timeZone);
  const lastSnapshotAt = useAppState((state) => state.local.lastSnapshotAt);
  const hasFailed = useAppState((state) => state.hasSnapshotFailed);
  return (
    <Section title={t('backup.snapshot.title')}>
      {hasFailed && (
        <Banner
          tone="error"
          icon="alert"
          title={t('backup.snapshot.failedTitle')}
          message={t('backup.snapshot.failedMessage')}
          actions={[{ label: t('common.actions.retry'), onPress: () => void writeSnapshotIfDue(store) }]}
        />
      )}
      <RowGroup>
        <ValueRow
          icon="history"
          label={t('backup.snapshot.latest')}
          value={lastSnapshotAt === undefined ? undefined : describeInstant(lastSnapshotAt, timeZone, format)}
          placeholder={t('backup.snapshot.none')}
        />
      </RowGroup>
      <Note message={t('backup.snapshot.hint')} />
    </Section>
  );
}
