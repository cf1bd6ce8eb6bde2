import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import FieldError from './FieldError';
import InputBox from './InputBox';
import RoundButton from './RoundButton';
import Stack from './Stack';
import Words from './Words';

/** A labelled input with its `hint` or `error` beneath. `secret` hides the text behind a reveal button. */
export default function TextField({ label, hint, error, unit, secret, style, ...input }) {
  const [revealed, setRevealed] = useState(false);
  const reveal = secret && (
    <RoundButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={revealed ? 'Hide what I typed' : 'Show what I typed'}
      onPress={() => setRevealed(!revealed)}
    />
  );
  const unitLabel = unit && (
    <Words tone="muted" style={styles.unit}>
      {unit}
    </Words>
  );
  const secrecy = secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false };

  return (
    <Stack gap="xs" style={style}>
      <Words variant="label" tone="soft" aria-hidden>
        {label}
      </Words>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        trailing={reveal || unitLabel}
        {...secrecy}
        {...input}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Words variant="small" tone="muted">
          {hint}
        </Words>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ unit: { marginRight: space.md } });
