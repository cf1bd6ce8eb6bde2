import { describeMovement } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ALERT_LOOKS } from '../../constants/alerts';
import { useMovements } from '../../hooks/assets/useAssetHistory';
import { useNow } from '../../hooks/useNow';
import { space, themedStyles } from '../../theme';
import { dayAndTime } from '../../utils/times';
import { Icon, IconDisc, Touchable, Words } from '../ui';
import HistorySection from './HistorySection';

const MOVEMENTS_SHOWN = 50;

function Movement({ movement, isLast }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { title, remark } = describeMovement(movement);
  const time = useNow((now) => dayAndTime(movement.at, now));
  const { alertId } = movement;
  const Frame = alertId ? Touchable : View;
  const opensAlert = alertId && { flat: true, onPress: () => navigate('AlertDetail', { alertId }) };

  return (
    <Frame style={styles.movement} {...opensAlert}>
      <View style={styles.rail}>
        <IconDisc {...ALERT_LOOKS[movement.type]} size={36} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <View style={styles.text}>
        <Words variant="strong">{title}</Words>
        <Words variant="small" tone="muted">
          {time}
        </Words>
        {remark && (
          <Words variant="small" tone="warn">
            {remark}
          </Words>
        )}
      </View>
      {alertId && <Icon name="chevron-forward" size={18} tone="muted" style={styles.chevron} />}
    </Frame>
  );
}

export default function MovementTimeline({ asset }) {
  const styles = useStyles();
  const history = useMovements(asset.id, MOVEMENTS_SHOWN);
  return (
    <HistorySection
      title="Movements"
      what="movements"
      history={history}
      emptyMessage="It hasn't crossed a boundary yet."
      noteWhenOpen={history.items?.length === MOVEMENTS_SHOWN && 'Export the movements to see earlier ones.'}
    >
      {(movements) => (
        <View style={styles.timeline}>
          {movements.map((movement, index) => (
            <Movement key={movement.id} movement={movement} isLast={index === movements.length - 1} />
          ))}
        </View>
      )}
    </HistorySection>
  );
}

const useStyles = themedStyles((colors) => ({
  timeline: { paddingHorizontal: space.lg, paddingTop: space.lg },
  movement: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.hairline },
  text: { flex: 1, paddingBottom: space.lg },
  chevron: { marginTop: space.md },
}));
