import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { Touch } from './Touch';

/** A row of a list. `mark` stands inside its target and `action` beside it. With no `onPress` it is inert. */
export function ListRow({ title, aside, value, detail, mark, action, ...props }) {
  const content = (
    <>
      <View style={styles.texts}>
        <View style={styles.top}>
          <Text style={styles.title}>{title}</Text>
          {aside && <Text style={styles.aside}>{aside}</Text>}
        </View>
        {value && <Text style={styles.value}>{value}</Text>}
        {detail ? (
          <Text numberOfLines={2} style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
      {mark}
    </>
  );
  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touch
          {...props}
          label={[title, aside, value, detail].filter(Boolean).join(', ')}
          style={styles.main}
        >
          {content}
        </Touch>
      ) : (
        <View {...props} accessible style={styles.main}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

export function ListHeading({ title }) {
  return (
    <Text role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

export function EmptyState({ icon: Icon, text }) {
  return (
    <View style={styles.empty}>
      <Icon aria-hidden size={36} strokeWidth={1.5} color={colors.border} />
      <Text testID="empty" style={styles.emptyText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  main: {
    flex: 1,
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  title: { ...type.strong, flex: 1 },
  aside: type.caption,
  value: { ...type.strong, color: colors.accent },
  detail: type.label,
  heading: {
    ...type.heading,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  empty: { alignItems: 'center', gap: space.md, padding: space.xl, paddingTop: 2 * space.xl },
  emptyText: { ...type.body, color: colors.textMuted, textAlign: 'center', maxWidth: '100%' },
});
