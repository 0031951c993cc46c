const STATUS_BAR_HEIGHT = 47;
const HOME_INDICATOR_HEIGHT = 34;

/**
 * On the web, react-native-safe-area-context reads the insets from a hidden element padded with
 * `env(safe-area-inset-*)`. A page cannot set those variables, so this overrides the element's padding.
 */
export function emulateSafeArea(): void {
  const style = document.createElement('style');
  style.textContent = `body > [style*="safe-area-inset"] { padding: ${STATUS_BAR_HEIGHT}px 0 ${HOME_INDICATOR_HEIGHT}px !important; }`;
  document.head.append(style);
}
