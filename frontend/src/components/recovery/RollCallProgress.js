import { describeTally } from '@picket/core';
import { useRollCallListening } from '../../hooks/recovery/useRollCallListening';
import { useNow } from '../../hooks/useNow';
import { dayAndTime } from '../../utils/times';
import ProblemBanner from '../scanning/ProblemBanner';
import { Panel, Pill, ProgressBar, Stack, Words } from '../ui';
import AwayBanner from './AwayBanner';

const LISTENING = { label: 'Listening', icon: 'radio', tone: 'brand' };
const DEAF = { label: 'Not listening', icon: 'pause', tone: 'warn' };

/** Listens for the roll call here, below the list's own component, so that a stream of signals renders no row. */
export default function RollCallProgress({ site, rollCall, tally, onChange }) {
  const problem = useRollCallListening(rollCall, onChange);
  const finished = useNow((now) => rollCall.finishedAt && dayAndTime(rollCall.finishedAt, now));
  const underWay = problem ? DEAF : LISTENING;
  const { found, notHeard } = tally;

  return (
    <>
      {problem && <ProblemBanner problem={problem} />}
      {!finished && !problem && <AwayBanner site={site} />}
      <Panel>
        <Stack>
          <Stack row wrap gap="sm" justify="space-between">
            <Words role="heading" aria-level={2} aria-live="polite" variant="title">
              {describeTally(tally)}
            </Words>
            <Pill {...(finished ? { label: finished, icon: 'time' } : underWay)} />
          </Stack>
          <ProgressBar
            label="Assets found"
            tone="good"
            done={found.length}
            total={found.length + notHeard.length}
          />
        </Stack>
      </Panel>
    </>
  );
}
