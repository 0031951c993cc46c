import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SIZES } from '../../constants/tokens';
import { useStore } from '../../hooks/useStore';
import { exportHistoryCsv } from '../../store/historyExportActions';
import { reportUnreadableData } from '../../store/loadStore';
import { UnreadableDataError } from '../../store/persistence/storedValues';
import { readHistoryRows } from '../../store/readHistoryRows';
import { IconButton } from '../IconButton';
import { showToast } from '../toast';
import type { HistoryQuery } from './useHistoryQuery';

interface Props {
  query: HistoryQuery;
}

/** Shares every row that the filters keep, whether or not its page is loaded. */
export function HistoryExportButton({ query: { scope, rowFilter } }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRows(): Promise<void> {
    setIsExporting(true);
    try {
      const rows = await readHistoryRows(scope, rowFilter);
      if (rows.length > 0) await exportHistoryCsv(store, rows);
      else showToast({ message: t('history.export.empty') });
    } catch (error) {
      console.warn('Exporting History failed', error);
      if (error instanceof UnreadableDataError) reportUnreadableData(store, error);
      else showToast({ tone: 'error', message: t('history.export.failed') });
    } finally {
      setIsExporting(false);
    }
  }

  if (isExporting) return <ActivityIndicator aria-label={t('history.export.running')} style={styles.spinner} />;
  return <IconButton icon="export-variant" label={t('history.export.action')} onPress={() => void exportRows()} />;
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
