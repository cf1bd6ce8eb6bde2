import { countOf, formatNumber } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { SAVE_FAILED } from '../../utils/failures';
import { ActionButton, Banner, Dial, Page, Stack, Words } from '../ui';

const STOP = {
  title: 'Stop the import?',
  message: 'What is saved so far stays. Import the same file again to add the rest.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
};

export default function ProgressStep({ file, total, run: { sent, failure, send } }) {
  const navigation = useNavigation();
  useLeaveGuard(true, STOP);
  const footer = (
    <>
      {failure && <Banner tone="bad" title={SAVE_FAILED} message={failure} />}
      <ActionButton label={failure ? 'Retry' : 'Importing'} icon="refresh" busy={!failure} onPress={send} />
    </>
  );

  return (
    <Page scroll title="Import assets" subtitle={file.name} onBack={navigation.goBack} footer={footer}>
      <Stack grow gap="lg" align="center" justify="center">
        <Dial label="Assets imported" fraction={sent / total} tone={failure ? 'warn' : 'brand'} size={220}>
          <Words variant="hero">{formatNumber(sent)}</Words>
          <Words variant="small" tone="muted">{`of ${countOf(total, 'asset')}`}</Words>
        </Dial>
        <Words tone="muted" center>
          {failure ? 'A retry carries on from here.' : 'Keep Picket open until it is done.'}
        </Words>
      </Stack>
    </Page>
  );
}
