import { SECOND_MS } from '@picket/core';
import { useCallback, useEffect, useMemo } from 'react';
import { watchAlert, watchAlertGroup, watchAlerts } from '../../api/alerts';
import { useLive } from '../useLive';
import { useViewer } from '../useViewer';

const RETRY_AFTER_MS = 20 * SECOND_MS;

/** A listener that fails starts again by itself, since a silent Alerts tab would read as good news. */
function useAlertListener(watch, scope) {
  const viewer = useViewer();
  const live = useLive(
    useCallback(
      (firebase, ...handlers) => watch(firebase, { viewer, ...scope }, ...handlers),
      [watch, viewer, scope],
    ),
  );
  const { error, retry } = live;
  useEffect(() => {
    const timer = error && setTimeout(retry, RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [error, retry]);
  return live;
}

export function useNewestAlerts(filters, count) {
  const scope = useMemo(() => ({ filters, count }), [filters, count]);
  return useAlertListener(watchAlerts, scope);
}

export function useAlertGroup(groupId) {
  const scope = useMemo(() => ({ groupId }), [groupId]);
  return useAlertListener(watchAlertGroup, scope);
}

export function useAlert(alertId) {
  const scope = useMemo(() => ({ alertId }), [alertId]);
  return useAlertListener(watchAlert, scope);
}
