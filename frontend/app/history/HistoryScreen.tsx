import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { HistoryExportButton } from '../../components/history/HistoryExportButton';
import { HistoryList } from '../../components/history/HistoryList';
import { useHistoryQuery } from '../../components/history/useHistoryQuery';
import { StackScreen } from '../../components/StackScreen';
import type { RootScreenProps } from '../navigation/routes';

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const query = useHistoryQuery(route.params?.reminderId);
  const isEmpty = query.filters.source.type === 'all' && query.scope.months.length === 0;
  const goBack = (): void => navigation.goBack();

  return (
    <StackScreen
      testID="history-screen"
      title={t('history.title')}
      onBack={goBack}
      actions={!isEmpty && <HistoryExportButton query={query} />}
      scrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon="history"
          ringIcons={['check-circle', 'redo', 'chart-bar', 'calendar']}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{ label: t('history.empty.action'), onPress: goBack }}
        />
      ) : (
        <HistoryList query={query} />
      )}
    </StackScreen>
  );
}
