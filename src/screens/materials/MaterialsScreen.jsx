import { useState } from 'react';
import { SectionList, StyleSheet, Text } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { Header } from '../../components/shell/Header';
import { Pencil, Plus, Trash } from '../../components/ui/icons';
import { ListHeading, ListRow } from '../../components/ui/ListRow';
import { MaterialDialog } from './MaterialDialog';
import { colors, column, size, space, type } from '../../constants/theme';
import { useStoreChange } from '../../hooks/useStoreChange';
import { useDisplay } from '../../hooks/useText';
import { summary } from '../../utils/form/text';
import { materials } from '../../utils/store/userData';
import {
  BUILT_IN_MATERIALS,
  densityText,
  speedRangeText,
  withoutDeleted,
} from '../../utils/machining/materials';

const BUILT_IN = ['metal', 'plastic'].map(key => ({
  key,
  data: BUILT_IN_MATERIALS.filter(({ category }) => category === key),
}));

export function MaterialsScreen() {
  const display = useDisplay();
  const { t, language } = display;
  const change = useStoreChange();
  const custom = withoutDeleted(useSelector(state => state.materials));
  const [editing, setEditing] = useState();
  const [deleting, setDeleting] = useState();

  function renderMaterial({ item, section }) {
    const detail = summary(
      [densityText(item, display), speedRangeText(item, display)].filter(Boolean),
    );
    return section.key === 'custom' ? (
      <ListRow
        testID="material-row"
        title={item.name}
        detail={detail}
        mark={<Pencil aria-hidden size={20} color={colors.textMuted} />}
        onPress={() => setEditing(item)}
        action={
          <IconButton
            testID="material-delete"
            icon={Trash}
            label={`${t('delete')}: ${item.name}`}
            onPress={() => setDeleting(item)}
          />
        }
      />
    ) : (
      <ListRow testID="built-in-row" title={item.names[language]} detail={detail} />
    );
  }

  return (
    <>
      <Header back title={t('materials.title')}>
        <Button
          testID="material-add"
          tone="primary"
          icon={Plus}
          title={t('add')}
          label={t('materials.add')}
          onPress={() => setEditing({})}
          style={styles.add}
        />
      </Header>
      <SectionList
        tabIndex={0}
        sections={[{ key: 'custom', data: custom }, ...BUILT_IN]}
        contentContainerStyle={styles.column}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        renderSectionHeader={({ section }) => <ListHeading title={t(`materials.${section.key}`)} />}
        renderSectionFooter={({ section }) =>
          section.data.length === 0 && <Text style={styles.none}>{t('materials.none')}</Text>
        }
        renderItem={renderMaterial}
      />
      {editing && <MaterialDialog material={editing} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <ConfirmDialog
          title={t('materials.deleteTitle')}
          message={t('materials.deleteMessage', { name: deleting.name })}
          action={t('delete')}
          onConfirm={() =>
            change(materials.actions.changed({ id: deleting.id, deleted: true }), 'deleted')
          }
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column,
  add: { minHeight: size.target, paddingHorizontal: space.md },
  none: { ...type.label, paddingHorizontal: space.lg },
});
