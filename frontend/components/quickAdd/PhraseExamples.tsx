import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { RowGroup } from '../RowGroup';
import { ValueRow } from '../ValueRow';

const EXAMPLES = [
  { key: 'appointment', icon: 'calendar' },
  { key: 'bill', icon: 'repeat' },
  { key: 'routine', icon: 'clock-outline' },
] as const;

interface Props {
  onSelect: (phrase: string) => void;
}

export function PhraseExamples({ onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="overline" color="onSurfaceVariant">
        {t('quickAdd.examplesTitle')}
      </AppText>
      <RowGroup>
        {EXAMPLES.map(({ key, icon }) => {
          const phrase = t(`quickAdd.examples.${key}`);
          return (
            <ValueRow
              key={key}
              icon={icon}
              label={phrase}
              trailingIcon="arrow-top-left"
              onPress={() => onSelect(phrase)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
