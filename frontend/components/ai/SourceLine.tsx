import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  /** The line of the document from which the suggested value was read. Null when the document has no such line. */
  line: string | null;
}

export function SourceLine({ line }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isMissing = line === null;
  return (
    <View
      accessible
      style={[styles.container, { backgroundColor: isMissing ? colors.errorContainer : colors.surfaceVariant }]}
    >
      <Icon name={isMissing ? 'alert' : 'format-quote-open'} size={20} color={isMissing ? 'error' : 'primary'} />
      <View style={styles.texts}>
        <AppText variant="caption" color={isMissing ? 'error' : 'onSurfaceVariant'}>
          {t(isMissing ? 'scan.review.source.missingTitle' : 'scan.review.source.title')}
        </AppText>
        <AppText variant="secondary">{line ?? t('scan.review.source.missing')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md },
  texts: { flex: 1 },
});
