import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findLinkedExpense } from '../../domain/radar/findReminderPrice';
import type { Money } from '../../domain/records/fields';
import type { Reminder } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';

interface Props {
  reminder: Reminder;
}

/** The details of a renewal or a purchase, and the linked expense. Renders nothing when there are none. */
export function CommercialSection({ reminder: { id, renewal, purchase } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const expense = useAppState(({ data }) => findLinkedExpense(data.expenses, id));
  const formatPrice = (price?: Money): string | undefined => price && format.formatMoney(price.amount, price.currency);
  const formatDate = (date?: string): string | undefined => date && format.formatDateWithYear(date);
  const notice = renewal?.noticePeriod;
  const hasWarrantyEnded = purchase?.warrantyEnd !== undefined && purchase.warrantyEnd < format.today;

  const rows: ComponentProps<typeof ValueRow>[] = [
    {
      icon: 'timer-sand',
      label: t('detail.commercial.noticePeriod'),
      value: notice && format.formatDuration(notice.amount, notice.unit === 'days' ? 'day' : 'month'),
    },
    { icon: 'storefront', label: t('detail.commercial.store'), value: purchase?.store },
    { icon: 'tag', label: t('detail.commercial.price'), value: formatPrice(renewal?.price ?? purchase?.price) },
    { icon: 'shopping', label: t('detail.commercial.purchaseDate'), value: formatDate(purchase?.purchaseDate) },
    {
      icon: hasWarrantyEnded ? 'shield-off' : 'shield-check',
      label: t(hasWarrantyEnded ? 'detail.commercial.warrantyEnded' : 'detail.commercial.warrantyEnd'),
      value: formatDate(purchase?.warrantyEnd),
    },
    {
      icon: 'wallet',
      label: t('detail.commercial.expense'),
      value: formatPrice(expense?.price),
      onPress: () => navigation.navigate('Expenses'),
    },
  ];
  const filledRows = rows.filter(({ value }) => value !== undefined);
  if (filledRows.length === 0) return null;

  return (
    <Section title={t('detail.commercial.title')}>
      <RowGroup>
        {filledRows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
