import BlankSlate from './BlankSlate';

/** Stands in for a list that a search or a filter has emptied, with the way back to all of it. */
export default function NoMatches({ message = 'Try another word.', what, onClear }) {
  return (
    <BlankSlate
      icon="search"
      tone="quiet"
      title="Nothing matches"
      message={message}
      action={{ label: `Show all ${what}`, kind: 'tinted', onPress: onClear }}
    />
  );
}
