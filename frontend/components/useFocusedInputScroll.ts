import { useEffect, useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACING } from '../constants/tokens';

/** Keeps the message under the input in view. */
const INPUT_BOTTOM_MARGIN = SPACING.xxxl;

interface FocusedInputScrollProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  ref: RefObject<ScrollView | null>;
}

/**
 * Returns the props of a `ScrollView` that shrinks above the keyboard, which can hide its focused input. Once the
 * keyboard is open, the view scrolls that input back into view. `KeyboardAwareScrollView` would add the keyboard's
 * height to the content a second time.
 */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      scrollView?.getNativeScrollRef()?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
        input?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
          const hiddenHeight = inputY + inputHeight + INPUT_BOTTOM_MARGIN - (viewportY + viewportHeight);
          // The top of an input that is taller than the viewport stays visible.
          const distance = Math.min(hiddenHeight, inputY - viewportY);
          if (distance > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
