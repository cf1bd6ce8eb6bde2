import BlankSlate from './BlankSlate';

/** Stands in for a record that was deleted, or that the user may no longer see. */
export default function Gone({ onBack, ...slate }) {
  return (
    <BlankSlate tone="quiet" action={{ label: 'Go back', kind: 'tinted', onPress: onBack }} {...slate} />
  );
}
