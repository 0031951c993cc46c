import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A native layer above the navigator that confines the screen reader to its content. */
export function SheetLayer({ label, onRequestClose, children }: Props): ReactElement {
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onRequestClose} style={styles.fill}>
      {children}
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
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
