import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenLayout, type ScreenBodyProps } from './ScreenLayout';

interface Props extends ScreenBodyProps {
  title?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a cross, for a form or another task that can be abandoned. */
  onClose?: () => void;
  /** Up to two plain `IconButton`s. */
  actions?: ReactNode;
}

export function StackScreen({ title, onBack, onClose, actions, ...bodyProps }: Props): ReactElement {
  const { t } = useTranslation();
  const header = (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon="arrow-left" label={t('common.actions.back')} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />}
      </View>
      {title ? (
        <AppText role="heading" variant="barTitle" align="center" numberOfLines={2}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.actions]}>{actions || <View style={styles.spacer} />}</View>
    </View>
  );
  return <ScreenLayout {...bodyProps} header={header} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZES.mainAction, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  side: { flexGrow: 1, flexShrink: 0, minWidth: SIZES.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  // Balances the leading button, so that the title stays centred.
  spacer: { width: SIZES.touchTarget },
});
