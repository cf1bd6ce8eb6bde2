import { startTransition, useOptimistic } from 'react';
import InputBox from './InputBox';
import RoundButton from './RoundButton';

/** A typed letter shows at once. What `onChange` renders follows, and gives way to the next letter. */
export default function SearchField({ label, value, onChange, style }) {
  const [typed, showTyped] = useOptimistic(value);
  const change = (text) =>
    startTransition(() => {
      showTyped(text);
      onChange(text);
    });

  return (
    <InputBox
      role="searchbox"
      icon="search"
      aria-label={label}
      placeholder={label}
      value={typed}
      onChangeText={change}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        typed ? (
          <RoundButton icon="close-circle" tone="muted" label="Clear search" onPress={() => change('')} />
        ) : null
      }
      style={style}
    />
  );
}
