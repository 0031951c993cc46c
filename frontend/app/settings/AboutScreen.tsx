import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { RowGroup } from '../../components/RowGroup';
import { RowLabel } from '../../components/RowLabel';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { SPACING } from '../../constants/tokens';
import type { RootScreenProps } from '../navigation/routes';

const SECTIONS = ['storage', 'sharing'] as const;

const TOPICS_BY_SECTION = {
  storage: [
    { name: 'phone', icon: 'cellphone' },
    { name: 'snapshot', icon: 'history' },
  ],
  sharing: [
    { name: 'deviceBackup', icon: 'cloud' },
    { name: 'exports', icon: 'export-variant' },
    { name: 'server', icon: 'server' },
    { name: 'ai', icon: 'creation' },
    { name: 'textRecognition', icon: 'text-recognition' },
  ],
} as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <StackScreen title={t('settings.about.title')} onBack={navigation.goBack}>
      <EmptyState
        compact
        icon="bell-ring"
        title={t('settings.about.appName')}
        message={version && t('settings.about.version', { version })}
      />
      {SECTIONS.map((section) => (
        <Section key={section} title={t(`settings.about.${section}`)}>
          <RowGroup>
            {TOPICS_BY_SECTION[section].map(({ name, icon }) => (
              <View key={name} accessible style={styles.topic}>
                <Icon name={icon} color="primary" />
                <RowLabel
                  weight="bold"
                  label={t(`settings.about.topics.${name}.title`)}
                  hint={t(`settings.about.topics.${name}.text`)}
                />
              </View>
            ))}
          </RowGroup>
        </Section>
      ))}
      <Note icon="medical-bag" message={t('settings.about.medical')} />
      <Note icon="bell" message={t('settings.about.delivery')} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
});
