import InputBox from './InputBox';
import RoundButton from './RoundButton';

export default function SearchField({ label, value, onChange, style }) {
  return (
    <InputBox
      role="searchbox"
      icon="search"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <RoundButton icon="close-circle" tone="muted" label="Clear search" onPress={() => onChange('')} />
        ) : null
      }
      style={style}
    />
  );
}
