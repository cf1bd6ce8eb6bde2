import { countOf, nameSome, sameItems, storyOf } from '@picket/core';
import { memo } from 'react';
import { View } from 'react-native';
import { ALERT_LOOKS, REMINDER_LABELS } from '../../constants/alerts';
import { useAcknowledge } from '../../hooks/alerts/useAcknowledge';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { clockTime } from '../../utils/times';
import { Icon, IconDisc, Panel, Touchable, Words } from '../ui';
import Acknowledgement from './Acknowledgement';

/** One alert, or the alerts of one movement. A tap acknowledges them; its end, or a later tap, opens them. */
function AlertCard({ fold, onOpen }) {
  const styles = useStyles();
  const { open, busy, run: acknowledge } = useAcknowledge(fold.alerts);
  const { kind, headline, trips } = storyOf(fold.alerts);
  const { label, icon, tone } = ALERT_LOOKS[kind];
  const names = trips.map(({ name }) => name);
  const reminded = fold.alerts.find(({ remindedAt }) => remindedAt);

  function onPress() {
    if (!open) onOpen(fold);
    else if (!busy) acknowledge();
  }

  return (
    <Panel style={[styles.card, !open && styles.settled]}>
      <Touchable flat aria-busy={busy} onPress={onPress} style={styles.body}>
        <IconDisc icon={icon} tone={open ? tone : 'quiet'} size={40} />
        <View style={styles.text}>
          <Words variant="strong" numberOfLines={2}>
            {names.length > 1 ? countOf(names.length, 'asset') : names[0]}
          </Words>
          <Words variant={open ? 'label' : 'small'} tone={open ? tone : 'soft'} numberOfLines={3}>
            {`${label} ${trips[0].place}`}
          </Words>
          {names.length > 1 && (
            <Words variant="small" tone="muted" numberOfLines={2}>
              {nameSome(names)}
            </Words>
          )}
          {reminded && (
            <Words variant="small" tone="warn">
              {REMINDER_LABELS[reminded.type]}
            </Words>
          )}
          <Acknowledgement alerts={fold.alerts} open={open} busy={busy} />
        </View>
      </Touchable>
      <Touchable
        flat
        aria-label={`Open: ${headline}, ${clockTime(fold.to)}`}
        onPress={() => onOpen(fold)}
        style={styles.opener}
      >
        <Words variant="tiny" tone="muted">
          {clockTime(fold.to)}
        </Words>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
    </Panel>
  );
}

// Folds are made anew at every change, while an unchanged alert keeps its object.
export default memo(AlertCard, (a, b) => a.onOpen === b.onOpen && sameItems(a.fold.alerts, b.fold.alerts));

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', padding: 0 },
  settled: { boxShadow: 'none' },
  body: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md },
  text: { flex: 1 },
  opener: {
    minWidth: TOUCH_TARGET + space.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
}));
