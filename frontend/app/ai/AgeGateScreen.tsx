import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepIntroduction } from '../../components/ai/StepIntroduction';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/StackScreen';
import { showToast } from '../../components/toast';
import { ValueRow } from '../../components/ValueRow';
import { useStore } from '../../hooks/useStore';
import { updateSettings } from '../../store/settingsActions';
import type { RootScreenProps } from '../navigation/routes';

export function AgeGateScreen({ navigation }: RootScreenProps<'AgeGate'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const [isChecked, setIsChecked] = useState(false);

  function saveAnswer(ageDeclared16: boolean): void {
    if (!navigation.isFocused() || !updateSettings(store, { ageDeclared16 })) return;
    navigation.goBack();
    if (!ageDeclared16) showToast({ message: t('ai.age.declined') });
  }

  const footer = (
    <>
      <Checkbox label={t('ai.age.declaration')} checked={isChecked} onChange={setIsChecked} />
      <Button label={t('common.actions.continue')} disabled={!isChecked} onPress={() => saveAnswer(true)} />
      <Button variant="text" label={t('ai.age.decline')} onPress={() => saveAnswer(false)} />
    </>
  );

  return (
    <StackScreen testID="age-gate" onClose={navigation.goBack} footer={footer}>
      <StepIntroduction
        compact
        icon="creation"
        ringIcons={['file-document', 'bag-suitcase', 'shield-check']}
        title={t('ai.age.title')}
        message={t('ai.age.message')}
      />
      <RowGroup>
        <ValueRow icon="eye-check" label={t('ai.age.facts.consent')} />
        <ValueRow icon="shield-lock" label={t('ai.age.facts.medical')} />
        <ValueRow icon="pencil" label={t('ai.age.facts.review')} />
      </RowGroup>
    </StackScreen>
  );
}
