import { memo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../components/ui/Button';
import { ConfirmDialog } from '../components/ui/Dialog';
import { Header } from '../components/shell/Header';
import { Clock } from '../components/ui/icons';
import { EmptyState, ListRow } from '../components/ui/ListRow';
import { column, size, space } from '../constants/theme';
import { useCalculationSummary } from '../hooks/useCalculationSummary';
import { useOpenCalculator } from '../hooks/useOpenCalculator';
import { useStoreChange } from '../hooks/useStoreChange';
import { useLanguage, useT } from '../hooks/useText';
import { history } from '../utils/store/userData';

const TIME = {
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

const HistoryRow = memo(function HistoryRow({ row, onOpen }) {
  const { name, given, result } = useCalculationSummary(row);
  const time = new Date(row.createdAt).toLocaleString(useLanguage(), TIME);
  return (
    <ListRow
      testID="history-row"
      title={name}
      aside={time}
      value={result}
      detail={given}
      onPress={() => onOpen(row.calcType, row)}
    />
  );
});

export function HistoryScreen() {
  const t = useT();
  const open = useOpenCalculator();
  const change = useStoreChange();
  const rows = useSelector(state => state.history);
  const [clearing, setClearing] = useState(false);
  return (
    <>
      <Header title={t('tabs.history')}>
        {rows.length > 0 && (
          <Button
            testID="history-clear"
            title={t('history.clear')}
            onPress={() => setClearing(true)}
            style={styles.clear}
          />
        )}
      </Header>
      <FlatList
        data={rows}
        contentContainerStyle={styles.column}
        windowSize={5}
        renderItem={({ item }) => <HistoryRow row={item} onOpen={open} />}
        ListEmptyComponent={<EmptyState icon={Clock} text={t('history.empty')} />}
      />
      {clearing && (
        <ConfirmDialog
          title={t('history.clearTitle')}
          message={t('history.clearMessage')}
          action={t('history.clear')}
          onConfirm={() => change(history.actions.cleared(rows.map(({ id }) => id)), 'cleared')}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column,
  clear: { minHeight: size.target, paddingHorizontal: space.md },
});
