import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useCalculationSummary } from '../hooks/useCalculationSummary';
import { useT } from '../hooks/useText';
import { Button, IconButton } from './Button';
import { More, Pencil, Trash } from './icons';
import { ListRow } from './ListRow';

/** Rename and Delete, as a swipe and the row's menu both offer them. */
export function SavedRowActions({ testID, onAsk, style }) {
  const t = useT();
  return (
    <>
      <Button
        testID={`${testID}-rename`}
        icon={Pencil}
        title={t('saved.rename')}
        onPress={() => onAsk('rename')}
        style={style}
      />
      <Button
        testID={`${testID}-delete`}
        icon={Trash}
        tone="danger"
        title={t('delete')}
        onPress={() => onAsk('delete')}
        style={style}
      />
    </>
  );
}

/** `onAsk(question, row)` opens the 'menu', 'rename' or 'delete' dialog. */
export const SavedRow = memo(function SavedRow({ row, onOpen, onAsk }) {
  const t = useT();
  const { given, result } = useCalculationSummary(row);
  const swipe = useRef();
  // In a browser, the release of a swipe also counts as a click on the row.
  const swiped = useRef(false);
  const ask = question => {
    swipe.current.close();
    onAsk(question, row);
  };
  return (
    <Swipeable
      ref={swipe}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          <SavedRowActions testID="swipe" onAsk={ask} style={styles.action} />
        </View>
      )}
    >
      <ListRow
        testID="saved-row"
        title={row.name}
        value={result}
        detail={given}
        onPress={() => swiped.current || onOpen(row.calcType, row)}
        action={
          <IconButton
            testID="saved-menu"
            icon={More}
            label={`${t('saved.menu')}: ${row.name}`}
            onPress={() => ask('menu')}
          />
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    width: 96,
    flexDirection: 'column',
    flexWrap: 'nowrap',
    borderRadius: 0,
    borderWidth: 0,
  },
});
