import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useCalculationSummary } from '../../hooks/useCalculationSummary';
import { useT } from '../../hooks/useText';
import { Button, IconButton } from '../../components/ui/Button';
import { More, Pencil, Trash } from '../../components/ui/icons';
import { ListRow } from '../../components/ui/ListRow';

/** A swipe or the row's button shows Rename and Delete, which call `onAsk(question, row)`. */
export const SavedRow = memo(function SavedRow({ row, onOpen, onAsk }) {
  const t = useT();
  const { given, result } = useCalculationSummary(row);
  const swipe = useRef();
  const [revealed, setRevealed] = useState(false);
  const ask = question => () => {
    swipe.current.close();
    onAsk(question, row);
  };
  const reveal = () => {
    setRevealed(true);
    swipe.current.openRight();
  };
  return (
    <Swipeable
      ref={swipe}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setRevealed(true)}
      onSwipeableClose={() => setRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {revealed && (
            <>
              <Button
                testID="saved-rename"
                icon={Pencil}
                tone="primary"
                title={t('saved.rename')}
                onPress={ask('rename')}
                style={styles.action}
              />
              <Button
                testID="saved-delete"
                icon={Trash}
                tone="danger"
                title={t('delete')}
                onPress={ask('delete')}
                style={styles.action}
              />
            </>
          )}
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
            onPress={reveal}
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
