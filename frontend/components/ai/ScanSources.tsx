import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countRemainingUses } from '../../domain/ai/aiGate';
import { MAX_DOCUMENT_MEGABYTES, MAX_DOCUMENT_PAGES } from '../../domain/documents/documentLimits';
import type { DocumentSource } from '../../services/documents/DocumentPicker';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';
import { ApiErrorBanner } from './ApiErrorBanner';
import { RemainingUses } from './RemainingUses';
import { StepIntroduction } from './StepIntroduction';
import { useAiUsage } from './useAiUsage';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'photo', icon: 'image' },
  { source: 'file', icon: 'file-document' },
] as const;

export const DOCUMENT_LIMITS = { megabytes: MAX_DOCUMENT_MEGABYTES, pages: MAX_DOCUMENT_PAGES };

interface Props {
  onPick: (source: DocumentSource) => void;
}

export function ScanSources({ onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const usage = useAiUsage();
  const isExhausted = usage !== undefined && countRemainingUses(usage) === 0;
  return (
    <>
      {isExhausted && <ApiErrorBanner error={{ code: 'quota_exhausted', resetAt: usage.resetAt }} />}
      <StepIntroduction
        icon="line-scan"
        ringIcons={['receipt-text', 'calendar', 'shield-check']}
        title={t('scan.introduction.title')}
        message={t('scan.introduction.message')}
      />
      <RowGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            chevron
            icon={icon}
            title={t(`scan.sources.${source}.title`)}
            detail={t(`scan.sources.${source}.detail`, DOCUMENT_LIMITS)}
            onPress={() => onPick(source)}
          />
        ))}
      </RowGroup>
      <Note icon="shield-check" message={t('scan.introduction.privacy')} />
      {!isExhausted && <RemainingUses align="center" />}
    </>
  );
}
