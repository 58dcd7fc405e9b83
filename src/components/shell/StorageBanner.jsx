import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useT } from '../../hooks/useText';
import { retry } from '../../utils/store/persistence';
import { status } from '../../utils/store/status';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Stays for as long as something is not stored, which a toast could not. */
export function StorageBanner() {
  const t = useT();
  const dispatch = useDispatch();
  const problems = useSelector(state => state.status.problems);
  const damaged = useSelector(state => state.status.damaged);
  const names = keys =>
    [...new Set(keys)].map(key => t(`storage.keys.${key}`)).join(t('listSeparator'));
  const [problem] = Object.values(problems);
  if (problem) {
    const keys = Object.keys(problems).filter(key => problems[key] === problem);
    return (
      <Notice
        testID="storage-message"
        tone="error"
        text={t(`storage.${problem}`, { names: names(keys) })}
      >
        {problem !== 'newerVersion' && (
          <Button
            testID="storage-retry"
            title={t('storage.retry')}
            onPress={() => dispatch(retry())}
            style={styles.button}
          />
        )}
      </Notice>
    );
  }
  return (
    damaged.length > 0 && (
      <Notice
        testID="storage-message"
        tone="caution"
        text={t('storage.damaged', { names: names(damaged) })}
      >
        <Button
          testID="storage-dismiss"
          title={t('ok')}
          onPress={() => dispatch(status.actions.damageAcknowledged())}
          style={styles.button}
        />
      </Notice>
    )
  );
}

const styles = StyleSheet.create({ button: { minWidth: 64 } });
