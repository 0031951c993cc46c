import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AiSettings } from '../../components/ai/AiSettings';
import { SubscriptionSettings } from '../../components/premium/SubscriptionSettings';
import { RowGroup } from '../../components/RowGroup';
import { AlertSettings } from '../../components/settings/AlertSettings';
import { DataSettings } from '../../components/settings/DataSettings';
import { DeleteAllRow } from '../../components/settings/DeleteAllRow';
import { GeneralSettings } from '../../components/settings/GeneralSettings';
import { StackScreen } from '../../components/StackScreen';
import { ValueRow } from '../../components/ValueRow';
import { SPACING } from '../../constants/tokens';
import type { RootScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.title')} onBack={navigation.goBack}>
      <GeneralSettings />
      <AlertSettings />
      <DataSettings />
      <SubscriptionSettings />
      <AiSettings />
      <RowGroup style={styles.untitledGroup}>
        <ValueRow
          icon="information"
          label={t('settings.about.title')}
          hint={t('settings.about.hint')}
          onPress={() => navigation.navigate('About')}
        />
        <DeleteAllRow />
      </RowGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  untitledGroup: { marginTop: SPACING.md },
});
