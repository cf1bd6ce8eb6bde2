import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { dayName } from '../../utils/times';
import { CardList, Words } from '../ui';
import AlertCard from './AlertCard';

const dayOf = (time) => startOfDay(time).getTime();

function withDayHeadings(folds) {
  let day = Infinity;
  return folds.flatMap((fold) => {
    if (fold.to >= day) return fold;
    day = dayOf(fold.to);
    return [{ id: `day-${day}`, day }, fold];
  });
}

/** Folds, newest first, under the names of their days. */
export default function AlertList({ folds, onOpen, ...list }) {
  const today = useNow(dayOf);
  const rows = useMemo(() => withDayHeadings(folds), [folds]);
  const renderRow = useCallback(
    ({ item }) =>
      item.alerts ? (
        <AlertCard fold={item} onOpen={onOpen} />
      ) : (
        <Words role="heading" aria-level={2} variant="overline" tone="muted" style={styles.day}>
          {dayName(item.day, today)}
        </Words>
      ),
    [onOpen, today],
  );
  return <CardList data={rows} renderItem={renderRow} {...list} />;
}

const styles = StyleSheet.create({ day: { paddingHorizontal: space.xs, paddingTop: space.xs } });
