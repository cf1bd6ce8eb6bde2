import { chunk, LIMITS } from '@picket/core';
import { useEffect, useRef, useState } from 'react';
import { importRows } from '../../api/registers';
import { useAdapters, useFirebase } from '../../context/RuntimeContext';
import { describeFailure, logIfUnexpected } from '../../utils/failures';
import { useKeepAwake } from '../useKeepAwake';

const NOT_STARTED = { phase: 'waiting', sent: 0, refused: [], failure: null };

/**
 * Sends a plan's writes batch by batch. `phase` goes from 'waiting' through 'sending' to 'done' or 'failed',
 * and after a failure `send` carries on from the batch that failed. `refused` are the rows that the server skipped.
 */
export function useImportRun(plan) {
  const firebase = useFirebase();
  const { haptics } = useAdapters();
  const [run, setRun] = useState(NOT_STARTED);
  const attempt = useRef(null);
  useKeepAwake(run.phase === 'sending');
  useEffect(() => () => attempt.current?.abort(), []);

  async function send() {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    let progress = { ...run, phase: 'sending', failure: null };
    try {
      for (const batch of chunk(plan.writes.slice(run.sent), LIMITS.recordsPerCall)) {
        setRun(progress);
        const refused = await importRows(firebase, batch);
        if (signal.aborted) return;
        progress = {
          ...progress,
          sent: progress.sent + batch.length,
          refused: [...progress.refused, ...refused],
        };
      }
      setRun({ ...progress, phase: 'done' });
      haptics.success();
    } catch (error) {
      logIfUnexpected(error);
      setRun({ ...progress, phase: 'failed', failure: describeFailure(error) });
    }
  }

  return { ...run, send };
}
