import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_GROUPS, type CategorySummary } from '../../domain/categories/summarizeCategory';
import { useFormat } from '../../hooks/useFormat';
import { GroupedRow } from '../GroupedRow';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { listSectionItems } from '../sectionItems';
import { ReminderRow } from './ReminderRow';

interface Props {
  groups: CategorySummary['groups'];
}

export function CategoryReminderList({ groups }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const items = useMemo(
    () => REMINDER_GROUPS.flatMap((group) => listSectionItems(group, groups[group], ({ reminder }) => reminder.id)),
    [groups],
  );
  return (
    <ScreenList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <SectionHeader title={t(`categories.groups.${item.header}`)} detail={formatNumber(item.rowCount)} />
        ) : (
          <GroupedRow position={item.position}>
            <ReminderRow entry={item.row} />
          </GroupedRow>
        )
      }
    />
  );
}
