import { describeFailure } from '../../utils/failures';
import BlankSlate from './BlankSlate';

/** A load that failed: `what` it was ("assets"), why, and a way to try again. */
export default function LoadFailure({ what, error, onRetry }) {
  return (
    <BlankSlate
      icon="cloud-offline"
      tone="warn"
      title={`Couldn't load ${what}`}
      message={describeFailure(error)}
      action={{ label: 'Try again', icon: 'refresh', kind: 'tinted', onPress: onRetry }}
    />
  );
}
