import { seesNothing } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ASK_FOR_A_TAG } from '../../constants/roles';
import { useMember } from '../../context/SessionContext';
import { useAlertFeed } from '../../hooks/alerts/useAlertFeed';
import { ActionButton, BlankSlate, LoadFailure, LoadingCards, NoMatches, Words } from '../ui';
import AcknowledgeListed from './AcknowledgeListed';
import AlertList from './AlertList';

function NoAlerts({ filters: { unacknowledged, type, siteId }, onClear }) {
  const member = useMember();

  if (type || siteId)
    return <NoMatches what="alerts" message="No alert fits these filters." onClear={onClear} />;
  if (unacknowledged) {
    const message = 'No alert is waiting to be acknowledged.';
    return (
      <BlankSlate
        icon="checkmark-done"
        tone="good"
        title="All caught up"
        message={message}
        action={{ label: 'Show all alerts', kind: 'tinted', onPress: onClear }}
      />
    );
  }
  const message = seesNothing(member)
    ? ASK_FOR_A_TAG
    : "When an asset leaves a site or returns, you'll see it here.";
  return <BlankSlate icon="notifications" title="No alerts" message={message} />;
}

function FeedEnd({ feed: { more, atLimit, phase, loadMore, retry } }) {
  if (!more) return null;
  if (atLimit) {
    return (
      <Words variant="small" tone="muted" center>
        To go further back, filter by site or type, or export.
      </Words>
    );
  }
  if (phase === 'failed') {
    return <ActionButton kind="plain" icon="refresh" label="Couldn't load more, retry" onPress={retry} />;
  }
  return (
    <ActionButton kind="plain" label="Show earlier alerts" busy={phase === 'loading'} onPress={loadMore} />
  );
}

export default function AlertFeed({ filters, onClearFilters }) {
  const navigation = useNavigation();
  const feed = useAlertFeed(filters);
  const open = useCallback(
    ({ id, groupId, alerts }) =>
      alerts.length > 1
        ? navigation.navigate('AlertGroup', { groupId, foldOf: id })
        : navigation.navigate('AlertDetail', { alertId: id }),
    [navigation],
  );

  if (feed.folds.length > 0 || feed.atLimit) {
    return (
      <AlertList
        folds={feed.folds}
        onOpen={open}
        onEndReached={feed.loadMore}
        ListHeaderComponent={
          filters.unacknowledged && feed.folds.length > 1 ? <AcknowledgeListed folds={feed.folds} /> : null
        }
        ListFooterComponent={<FeedEnd feed={feed} />}
      />
    );
  }
  if (feed.phase === 'failed') return <LoadFailure what="alerts" error={feed.error} onRetry={feed.retry} />;
  return feed.more ? <LoadingCards /> : <NoAlerts filters={filters} onClear={onClearFilters} />;
}
