import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentConsentSheet } from '../../components/ai/DocumentConsentSheet';
import { ScanFailure } from '../../components/ai/ScanFailure';
import { ScanProgress } from '../../components/ai/ScanProgress';
import { ScanSources } from '../../components/ai/ScanSources';
import { useScan } from '../../components/ai/useScan';
import { StackScreen } from '../../components/StackScreen';
import { useIsAiVisible } from '../../hooks/useIsAiVisible';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useServices } from '../../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';

export function ScanScreen({ navigation }: RootScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { textExtractor } = useServices();
  const isFocused = useIsFocused();
  const isAiVisible = useIsAiVisible();
  const { state, pickDocument, sendPreview, cancelTask, resetFlow } = useScan((proposal) =>
    navigation.replace('ScanReview', { proposal }),
  );
  const consent = useRetainedValue(state.type === 'consent' ? state : null);

  useEffect(() => {
    if (isFocused && !isAiVisible) navigation.goBack();
  }, [isFocused, isAiVisible, navigation]);

  return (
    <>
      <StackScreen testID="scan" title={t('scan.title')} onBack={navigation.goBack}>
        {(state.type === 'idle' || state.type === 'consent') && <ScanSources onPick={pickDocument} />}
        {state.type === 'reading' && <ScanProgress task="reading" progress={state.progress} onCancel={cancelTask} />}
        {state.type === 'sending' && <ScanProgress task="sending" onCancel={cancelTask} />}
        {state.type === 'failed' && (
          <ScanFailure
            reason={state.reason}
            onChooseAnother={resetFlow}
            onCreateManually={() =>
              navigation.replace('Editor', state.reason === 'medical' ? { draft: { type: 'health' } } : undefined)
            }
          />
        )}
      </StackScreen>
      <textExtractor.Host />
      {consent && (
        <DocumentConsentSheet
          visible={state.type === 'consent' && isFocused}
          preview={consent.preview}
          error={consent.error}
          onSend={() => sendPreview(consent.preview)}
          onClose={resetFlow}
        />
      )}
    </>
  );
}
