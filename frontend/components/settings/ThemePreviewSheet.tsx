import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_MODES, type ThemeFamily } from '../../domain/records/settings';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { ThemePreview } from './ThemePreview';

/** Mounts with each opening of the sheet, so that it starts in the app's current mode. */
function SwitchablePreview({ family }: { family: ThemeFamily }): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState(useAppTheme().mode);
  return (
    <>
      <SegmentedControl
        label={t('settings.appearance.mode')}
        options={THEME_MODES.map((value) => ({ value, label: t(`settings.appearance.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <ThemePreview family={family} mode={mode} />
    </>
  );
}

interface Props {
  /** Null closes the sheet. */
  family: ThemeFamily | null;
  onUnlock: (family: ThemeFamily) => void;
  onClose: () => void;
}

export function ThemePreviewSheet({ family, onUnlock, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const displayedFamily = useRetainedValue(family) ?? 'blue';
  return (
    <BottomSheet
      visible={family !== null}
      title={t(`settings.appearance.families.${displayedFamily}`)}
      subtitle={t('settings.appearance.preview.subtitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="lock-open-variant"
            label={t('settings.appearance.preview.unlock')}
            onPress={() => onUnlock(displayedFamily)}
          />
          <Button variant="text" label={t('common.actions.notNow')} onPress={onClose} />
        </>
      }
    >
      <SwitchablePreview family={displayedFamily} />
    </BottomSheet>
  );
}
