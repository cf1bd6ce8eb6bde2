import { canSee, pageOfFolds } from '@picket/core';
import { useMemo, useState } from 'react';
import { useViewer } from '../useViewer';
import { useNewestAlerts } from './useAlerts';

const FIRST_PAGE = 50;
// Each page doubles the live window, so all of it stays current and no alert is read more than about twice.
const LARGEST_WINDOW = FIRST_PAGE * 2 ** 7;

/** The live list as `folds`. Mount it anew for other filters. */
export function useAlertFeed(filters) {
  const viewer = useViewer();
  const [{ count, loadedBefore }, setPaging] = useState({ count: FIRST_PAGE, loadedBefore: [] });
  // One alert past the window shows whether there are more.
  const live = useNewestAlerts(filters, count + 1);
  const { items } = live;

  const { folds, more } = useMemo(() => {
    if (items) return pageOfFolds(items, count);
    const stillVisible = loadedBefore.filter((alert) => canSee(viewer, alert));
    return { ...pageOfFolds(stillVisible, count / 2), more: true };
  }, [items, count, loadedBefore, viewer]);

  const atLimit = Boolean(items) && more && count >= LARGEST_WINDOW;
  function loadMore() {
    if (items && more && !atLimit) setPaging({ count: count * 2, loadedBefore: items });
  }
  // One movement can fill a whole page.
  if (folds.length === 0) loadMore();

  return { ...live, folds, more, atLimit, loadMore };
}
