import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { describeInstant } from '../../i18n/describeOccurrence';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { ProgressBar } from '../ProgressBar';

interface Props {
  /** 0 to 1 during an export, otherwise null. */
  progress: number | null;
  disabled: boolean;
  onExport: () => void;
}

export function ExportHero({ progress, disabled, onExport }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useAppState((state) => state.timeZone);
  const lastExportAt = useAppState((state) => state.local.lastExportAt);
  const isExporting = progress !== null;
  return (
    <HeroCard
      overline={t('backup.export.overline')}
      title={lastExportAt === undefined ? t('backup.export.never') : describeInstant(lastExportAt, timeZone, format)}
      detail={t(isExporting ? 'backup.export.progress' : 'backup.export.detail')}
      actions={
        <HeroButton icon="export-variant" label={t('backup.export.action')} disabled={disabled} onPress={onExport} />
      }
    >
      {isExporting && (
        <ProgressBar variant="hero" progress={progress} label={t('backup.export.progress')} style={styles.progress} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs },
});
