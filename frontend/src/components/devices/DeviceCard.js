import { StyleSheet, View } from 'react-native';
import { revokeDevice, rotateDevice } from '../../api/devices';
import { HINDRANCE_WORDS } from '../../constants/hindrances';
import { STANDING_LOOKS } from '../../constants/standings';
import { useAnnounce } from '../../context/FeedbackContext';
import { useScannerState } from '../../hooks/scanning/useScanning';
import { useAction, useConfirmedAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { elapsedSince } from '../../utils/times';
import { ActionButton, IconDisc, Panel, Pill, Stack, Words } from '../ui';

const PLATFORMS = {
  ios: { name: 'iOS', icon: 'logo-apple' },
  android: { name: 'Android', icon: 'logo-android' },
};

const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

function pillOf({ standing, hindrance }) {
  if (standing !== 'hindered') return STANDING_LOOKS[standing];
  const { summary, icon } = HINDRANCE_WORDS[hindrance];
  return { ...STANDING_LOOKS.hindered, label: summary, icon };
}

const revocationQuestion = ({ userName }, isThisPhone) => ({
  title: isThisPhone ? 'Revoke this phone?' : `Revoke ${userName}'s phone?`,
  message:
    'It stops scanning and getting alerts at once, and erases its Picket data when it next connects. Using it again takes a password.',
  confirmLabel: 'Revoke device',
  destructive: true,
});

function DeviceActions({ device, isThisPhone }) {
  const announce = useAnnounce();

  const rotate = useAction(async (firebase) => {
    await rotateDevice(firebase, device.id);
    announce('Credentials rotated. The phone fetches new ones by itself.');
  }, "Couldn't rotate, retry");
  const revoke = useConfirmedAction(
    () => revocationQuestion(device, isThisPhone),
    async (firebase) => {
      await revokeDevice(firebase, device.id);
      if (!isThisPhone) announce('Device revoked');
    },
    "Couldn't revoke, retry",
  );

  return (
    <Stack row wrap gap="sm">
      <ActionButton
        kind="tinted"
        size="small"
        label="Rotate credentials"
        busy={rotate.busy}
        onPress={rotate.run}
        style={styles.wide}
      />
      <ActionButton kind="plain" size="small" label="Revoke" busy={revoke.busy} onPress={revoke.run} />
    </Stack>
  );
}

export default function DeviceCard({ device }) {
  const { id, userName, model, appVersion, credVersion, lastScanAt, revoked, awaitingCredentials } = device;
  const platform = PLATFORMS[device.platform];
  const isThisPhone = useScannerState((state) => state.deviceId === id);
  const lastScan = useNow((now) =>
    lastScanAt ? `Last scan ${elapsedSince(lastScanAt, now)}` : 'No scan yet',
  );
  const credentials = `Credentials v${credVersion}${awaitingCredentials ? ', not fetched yet' : ''}`;

  return (
    <Panel role="group" aria-label={`${userName}'s phone`}>
      <Stack>
        <Stack row align="flex-start">
          <IconDisc icon={platform.icon} tone={revoked ? 'quiet' : 'brand'} />
          <View style={styles.text}>
            <Words variant="heading" numberOfLines={2}>
              {userName}
            </Words>
            <Words variant="small" tone="muted" numberOfLines={2}>
              {joinFacts(isThisPhone ? 'This phone' : model, platform.name)}
            </Words>
            {!revoked && (
              <Words variant="small" tone="muted">
                {joinFacts(appVersion && `App ${appVersion}`, credentials)}
              </Words>
            )}
          </View>
        </Stack>
        <Stack row wrap gap="sm" justify="space-between">
          <Pill {...pillOf(device)} />
          <Words variant="small" tone="soft">
            {lastScan}
          </Words>
        </Stack>
        {!revoked && <DeviceActions device={device} isThisPhone={isThisPhone} />}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  wide: { flexGrow: 1 },
});
