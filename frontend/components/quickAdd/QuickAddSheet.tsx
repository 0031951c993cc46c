import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { MAX_PHRASE_LENGTH } from '../../domain/quickAdd/parsePhrase';
import { toDraftFields } from '../../domain/quickAdd/toDraftFields';
import { createDraft } from '../../domain/reminders/reminderDrafts';
import { useAppState } from '../../hooks/useStore';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { PhraseChips } from './PhraseChips';
import { PhraseExamples } from './PhraseExamples';
import { PhraseField } from './PhraseField';
import { PhrasePreview } from './PhrasePreview';
import { usePhrase } from './usePhrase';

interface Props {
  visible: boolean;
  onClose: () => void;
}

/** Keep it mounted: the typed phrase survives closing the sheet, until Review hands it to the Editor. */
export function QuickAddSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useAppState((state) => state.now);
  const timeZone = useAppState((state) => state.timeZone);
  const { text, parsed, changeText, ignoreRanges } = usePhrase(visible);
  const isTooLong = text.length > MAX_PHRASE_LENGTH;
  const draft = parsed && !isTooLong ? createDraft(toDraftFields(parsed), now, timeZone) : null;

  function openEditor(): void {
    if (!parsed || isTooLong) return;
    onClose();
    changeText('');
    navigation.navigate('Editor', { draft: toDraftFields(parsed) });
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('quickAdd.title')}
      footer={<Button label={t('quickAdd.review')} trailingIcon="arrow-right" disabled={!draft} onPress={openEditor} />}
    >
      <PhraseField
        text={text}
        highlightedRanges={parsed?.ranges ?? []}
        error={isTooLong ? t('quickAdd.tooLong', { length: text.length, limit: MAX_PHRASE_LENGTH }) : undefined}
        onChangeText={changeText}
        onSubmit={openEditor}
      />
      <View style={!isTooLong && styles.results}>
        {!parsed && <PhraseExamples onSelect={changeText} />}
        {parsed && draft && (
          <>
            <PhraseChips draft={draft} ranges={parsed.ranges} onRemove={ignoreRanges} />
            <PhrasePreview draft={draft} hasSchedule={parsed.startDate !== null} />
          </>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of the examples, so that the field does not move while chips come and go.
  results: { minHeight: 188, gap: SPACING.md },
});
