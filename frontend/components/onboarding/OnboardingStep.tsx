import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { IconIllustration } from '../IconIllustration';
import { StackScreen } from '../StackScreen';
import { StepIndicator, type StepNumber } from './StepIndicator';

/** The illustration takes the window height that the rest of the step leaves, within these bounds. */
const ILLUSTRATION_SIZE = { min: 120, max: 300 };
const RESERVED_HEIGHT = { withoutChoices: 480, withChoices: 680 };

interface Props {
  stepNumber: StepNumber;
  icon: IconName;
  ringIcons: readonly IconName[];
  title: string;
  message: string;
  primaryButton: ReactElement;
  secondaryButton?: ReactNode;
  onBack?: () => void;
  /** The step's choices. */
  children?: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  icon,
  ringIcons,
  title,
  message,
  primaryButton,
  secondaryButton,
  onBack,
  children,
}: Props): ReactElement {
  const { isLargeText } = useAppTheme();
  const { height } = useWindowDimensions();
  const freeHeight = height - (children ? RESERVED_HEIGHT.withChoices : RESERVED_HEIGHT.withoutChoices);
  const hasIllustration = freeHeight >= ILLUSTRATION_SIZE.min && !isLargeText;

  const footer = (
    <>
      <StepIndicator stepNumber={stepNumber} />
      {primaryButton}
      <View style={styles.secondaryButton}>{secondaryButton}</View>
    </>
  );
  return (
    <StackScreen onBack={onBack} footer={footer} footerVariant="plain">
      <View style={styles.body}>
        {hasIllustration && (
          <IconIllustration icon={icon} ringIcons={ringIcons} size={Math.min(freeHeight, ILLUSTRATION_SIZE.max)} />
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="figure" align="center">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  // Reserved on every step, so that the primary button never moves.
  secondaryButton: { minHeight: SIZES.touchTarget },
});
