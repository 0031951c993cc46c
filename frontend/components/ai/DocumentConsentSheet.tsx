import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { DocumentPreview } from '../../domain/documents/prepareDocumentText';
import { useFormat } from '../../hooks/useFormat';
import type { ApiError } from '../../services/api/Api';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Note } from '../Note';
import { ApiErrorBanner } from './ApiErrorBanner';
import { PreviewText } from './PreviewText';
import { RemainingUses } from './RemainingUses';

interface Props {
  visible: boolean;
  preview: DocumentPreview;
  /** The failure of the last Send. */
  error?: ApiError;
  onSend: () => void;
  onClose: () => void;
}

export function DocumentConsentSheet({ visible, preview, error, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { segments, text, maskedCount, isTruncated } = preview;

  return (
    <ConfirmSheet
      testID="document-consent"
      visible={visible}
      title={t('scan.consent.title')}
      message={t('scan.consent.message')}
      confirmLabel={t('ai.send')}
      // The body may be scrolled to the end of the text when Send fails.
      footerContent={
        error && (
          <View style={styles.error}>
            <ApiErrorBanner error={error} />
          </View>
        )
      }
      onConfirm={onSend}
      onClose={onClose}
    >
      <View style={styles.badges}>
        <Badge tone="success" icon="shield-check" label={t('scan.consent.checked')} />
        {maskedCount > 0 && <Badge icon="eye-off" label={t('scan.consent.masked', { count: maskedCount })} />}
        {isTruncated && <Badge tone="error" icon="content-cut" label={t('scan.consent.truncated')} />}
      </View>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('scan.consent.limits')}
      </AppText>
      <Card variant="filled">
        <PreviewText segments={segments} />
      </Card>
      {isTruncated && (
        <Note icon="content-cut" message={t('scan.consent.cut', { length: format.formatNumber(text.length) })} />
      )}
      <RemainingUses />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
