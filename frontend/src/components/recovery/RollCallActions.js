import { countOf, formatNumber, nameSome, unaccountedFor } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { markMissing } from '../../api/assets';
import { useAnnounce } from '../../context/FeedbackContext';
import { useHasRole } from '../../context/SessionContext';
import { useConfirmedAction } from '../../hooks/useAction';
import { ActionButton, Stack } from '../ui';

const NOTHING_HEARD = 'This phone heard none of them, so first check that you walked the right site. ';

function questionAbout(lost, { found }) {
  const names = nameSome(lost.map(({ name }) => name));
  return {
    title: `Mark ${countOf(lost.length, 'asset')} as missing?`,
    message: `${found.length === 0 && lost.length > 1 ? NOTHING_HEARD : ''}${names} will stand out in the list. When any phone hears one, everyone who can see it is told where.`,
    confirmLabel: 'Mark as missing',
  };
}

export default function RollCallActions({ rollCall, tally, onChange }) {
  const navigation = useNavigation();
  const announce = useAnnounce();
  const lost = unaccountedFor(tally.notHeard, rollCall);
  const canMark = useHasRole('manager') && lost.length > 0;

  const mark = useConfirmedAction(
    () => questionAbout(lost, tally),
    async (firebase) => {
      await markMissing(
        firebase,
        lost.map(({ id }) => id),
      );
      announce(`${countOf(lost.length, 'asset')} marked missing`);
    },
  );

  if (!rollCall.finishedAt) {
    return <ActionButton label="Finish" onPress={() => onChange({ ...rollCall, finishedAt: Date.now() })} />;
  }
  const main = canMark
    ? { label: `Mark ${formatNumber(lost.length)} missing`, busy: mark.busy, onPress: mark.run }
    : { label: 'Done', onPress: navigation.popToTop };
  return (
    <Stack row gap="sm">
      <ActionButton
        label="Resume"
        kind="tinted"
        onPress={() => onChange({ ...rollCall, finishedAt: null })}
      />
      <ActionButton {...main} style={styles.main} />
    </Stack>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
