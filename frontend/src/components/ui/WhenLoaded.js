import LoadFailure from './LoadFailure';
import LoadingCards from './LoadingCards';

/** Shows its children once every one of `sources`, each `{ phase, error, retry }`, has loaded. */
export default function WhenLoaded({ what, sources, placeholder = <LoadingCards count={3} />, children }) {
  const failed = sources.filter(({ phase }) => phase === 'failed');
  if (failed.length > 0) {
    return (
      <LoadFailure
        what={what}
        error={failed[0].error}
        onRetry={() => failed.forEach(({ retry }) => retry())}
      />
    );
  }
  return sources.every(({ phase }) => phase === 'ready') ? children : placeholder;
}
