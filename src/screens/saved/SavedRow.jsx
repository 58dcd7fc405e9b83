import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { Button, IconButton } from '../../components/ui/Button';
import { More, Pencil, Trash } from '../../components/ui/icons';
import { ListRow } from '../../components/ui/ListRow';
import { useCalculationSummary } from '../../hooks/useCalculationSummary';
import { useT } from '../../hooks/useText';

/** Rename and Delete, which call `onAsk(question)`. */
export function RowActions({ onAsk, style }) {
  const t = useT();
  return (
    <>
      <Button
        testID="saved-rename"
        icon={Pencil}
        tone="primary"
        title={t('saved.rename')}
        onPress={() => onAsk('rename')}
        style={style}
      />
      <Button
        testID="saved-delete"
        icon={Trash}
        tone="danger"
        title={t('delete')}
        onPress={() => onAsk('delete')}
        style={style}
      />
    </>
  );
}

/** A swipe shows its actions, and its button asks for them in a menu. `swipedRef` holds the open row. */
export const SavedRow = memo(function SavedRow({ row, swipedRef, onOpen, onAsk }) {
  const t = useT();
  const { given, result } = useCalculationSummary(row);
  const swipe = useRef();
  const [revealed, setRevealed] = useState(false);
  function ask(question) {
    swipedRef.current?.close();
    onAsk(question, row);
  }
  function onSwipe() {
    if (swipedRef.current !== swipe.current) {
      swipedRef.current?.close();
    }
    swipedRef.current = swipe.current;
    setRevealed(true);
  }
  return (
    <Swipeable
      ref={swipe}
      overshootRight={false}
      onSwipeableOpenStartDrag={onSwipe}
      onSwipeableClose={() => setRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {revealed && <RowActions onAsk={ask} style={styles.action} />}
        </View>
      )}
    >
      <ListRow
        testID="saved-row"
        title={row.name}
        value={result}
        detail={given}
        // In a browser, the release of a swipe also counts as a click on the row.
        onPress={() => revealed || onOpen(row.calcType, row)}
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
  actions: { flexDirection: 'row', width: 200 },
  action: { flex: 1, flexDirection: 'column', flexWrap: 'nowrap', borderRadius: 0 },
});
