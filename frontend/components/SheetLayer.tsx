import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { WindowReadyContext } from './useAutoFocus';

/** Android reports no event when a Modal's window takes the input focus, which follows `onShow` by a few frames. */
const WINDOW_FOCUS_DELAY_MS = 200;

interface Props {
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A native layer above the navigator that confines the screen reader to its content. */
export function SheetLayer({ label, onRequestClose, children }: Props): ReactElement {
  const [isShown, setIsShown] = useState(false);
  const [isWindowReady, setIsWindowReady] = useState(Platform.OS !== 'android');

  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setIsWindowReady(true), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  const content = (
    // `onAccessibilityEscape` alone does not keep a view from being flattened away.
    <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.fill}>
      <WindowReadyContext value={isWindowReady}>{children}</WindowReadyContext>
    </GestureHandlerRootView>
  );
  // On iOS a Modal is a presented view controller: while one is open or closing, a sibling sheet, the share sheet or a
  // document picker cannot be presented. An overlay has no such limit.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
