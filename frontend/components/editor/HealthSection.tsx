import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../Note';
import { Section } from '../Section';
import { EditorTextField } from './EditorTextField';

export function HealthSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('detail.health.title')}>
      <EditorTextField name="doseLabel" autoCapitalize="none" autoCorrect={false} />
      <EditorTextField name="instructions" multiline autoCorrect={false} />
      <Note message={t('detail.health.noAdvice')} />
    </Section>
  );
}
