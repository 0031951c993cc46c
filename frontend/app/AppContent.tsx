import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ErrorState';
import { ScreenLayout } from '../components/ScreenLayout';
import { useAppFonts } from '../hooks/useAppFonts';
import { useAppState, useStore } from '../hooks/useStore';
import { useWriteFailureToast } from '../hooks/useWriteFailureToast';
import { reportUnreadableData } from '../store/loadStore';
import { UnreadableDataError } from '../store/persistence/storedValues';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './recovery/RecoveryScreen';

interface Props {
  onReady?: () => void;
}

/** Renders nothing, under the splash screen, until the fonts and the data have loaded. */
export function AppContent({ onReady }: Props): ReactElement | null {
  const { t } = useTranslation();
  const store = useStore();
  const hasFonts = useAppFonts();
  const loadStatus = useAppState((state) => state.loadStatus.type);
  useWriteFailureToast();

  useEffect(() => {
    if (hasFonts && loadStatus === 'unreadable') onReady?.();
  }, [hasFonts, loadStatus, onReady]);

  function handleRenderError(error: unknown): void {
    // History is read on demand, so a screen can be the first to meet unreadable data.
    if (error instanceof UnreadableDataError) reportUnreadableData(store, error);
    onReady?.();
  }

  function renderCrash(retry: () => void): ReactElement {
    const action = { label: t('common.actions.retry'), onPress: retry };
    return (
      <ScreenLayout header={null}>
        <ErrorState title={t('app.crash.title')} message={t('app.crash.message')} action={action} />
      </ScreenLayout>
    );
  }

  if (!hasFonts || loadStatus === 'loading') return null;
  if (loadStatus === 'unreadable') return <RecoveryScreen />;
  return (
    <ErrorBoundary onError={handleRenderError} renderFallback={renderCrash}>
      <RootNavigator onReady={onReady} />
    </ErrorBoundary>
  );
}
