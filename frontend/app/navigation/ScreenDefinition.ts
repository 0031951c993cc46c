import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface ScreenDefinition {
  /** Takes no props, or the `RootScreenProps` of its route. */
  component: ComponentType<never>;
  options?: NativeStackNavigationOptions;
}

/** The screens of one area, by route name. */
export type ScreenDefinitions<ParamList> = Record<keyof ParamList, ScreenDefinition>;

/** For forms and the Paywall. They are cards, not native modals, so that toasts show above them. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
