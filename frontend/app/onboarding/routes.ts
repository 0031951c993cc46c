import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingParamList = {
  LanguageStep: undefined;
  ThemeStep: undefined;
  PermissionStep: { isRestored: boolean };
};

export type OnboardingStepProps<Name extends keyof OnboardingParamList> = NativeStackScreenProps<
  OnboardingParamList,
  Name
>;
