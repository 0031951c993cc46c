import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DURATIONS } from '../constants/tokens';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { SheetLayer } from './SheetLayer';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { ToastViewport } from './ToastViewport';

/**
 * Children are mounted only while the sheet is open or sliding out, so their state resets between openings. An open
 * sheet is hidden while another screen is above its own, such as the one that a tapped alert opens.
 */
export function BottomSheet(props: SheetProps): ReactElement | null {
  const { title, onClose, dismissible = true } = props;
  // The layer would cover the other screen on iOS. Android would dismiss it and not show it again.
  const visible = useIsScreenFocused() && props.visible;
  const [isMounted, setIsMounted] = useState(false);

  useLayoutEffect(() => {
    if (visible === isMounted) return undefined;
    if (visible) {
      // The screen's keyboard is dismissed before the children mount, so that a field of the sheet can take the focus.
      Keyboard.dismiss();
      // eslint-disable-next-line react-hooks/set-state-in-effect -- mounting must follow the dismissal above
      setIsMounted(true);
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), DURATIONS.normal);
    return () => clearTimeout(timer);
  }, [visible, isMounted]);

  function requestClose(): void {
    if (visible && dismissible) onClose();
  }

  if (!isMounted) return null;
  return (
    <SheetLayer label={title} onRequestClose={requestClose}>
      <SheetPanel {...props} visible={visible} onClose={requestClose} />
      {visible && <ToastViewport position="top" />}
    </SheetLayer>
  );
}
