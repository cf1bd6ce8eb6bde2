import CountTile from './CountTile';
import Stack from './Stack';

/** Counts side by side, each `{ value, label, count, tone }`, of which one is chosen and listed below. */
export default function CountTabs({ label, tabs, value, onChange }) {
  return (
    <Stack row gap="sm" align="stretch" role="radiogroup" aria-label={label}>
      {tabs.map((tab) => (
        <CountTile
          key={tab.value}
          role="radio"
          label={tab.label}
          count={tab.count}
          tone={tab.tone}
          chosen={tab.value === value}
          onPress={() => onChange(tab.value)}
        />
      ))}
    </Stack>
  );
}
