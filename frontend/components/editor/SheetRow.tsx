import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ValueRow } from '../ValueRow';

interface Props extends Omit<ComponentProps<typeof ValueRow>, 'onPress'> {
  subtitle?: string;
  /** Leaves out the Done button, for a sheet that closes on its first choice. */
  isSingleChoice?: boolean;
  renderContent: (closeSheet: () => void) => ReactNode;
}

/** A row that shows a value and opens the sheet that edits it. Changes apply to the form at once. */
export function SheetRow({ subtitle, isSingleChoice, renderContent, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ValueRow {...rowProps} onPress={() => setIsOpen(true)} />
      <BottomSheet
        visible={isOpen}
        title={rowProps.label}
        subtitle={subtitle}
        footer={!isSingleChoice && <Button label={t('common.actions.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {renderContent(closeSheet)}
      </BottomSheet>
    </>
  );
}
