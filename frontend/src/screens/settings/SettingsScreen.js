import { ROLE_NAMES } from '@picket/core';
import PhoneHealthRow from '../../components/scanning/PhoneHealthRow';
import ScanSwitchRow from '../../components/scanning/ScanSwitchRow';
import PersonPanel from '../../components/team/PersonPanel';
import { ActionButton, Banner, Page, Row, Section, Words } from '../../components/ui';
import { useAdapters } from '../../context/RuntimeContext';
import { useHasRole, useMember, useOrganization, useSession } from '../../context/SessionContext';
import { useDeletionRequest } from '../../hooks/settings/useDeletionRequest';
import { useConfirmedAction } from '../../hooks/useAction';

const SIGN_OUT = {
  title: 'Sign out?',
  message: 'This phone stops scanning and gets no more alerts until you sign in again.',
  confirmLabel: 'Sign out',
};

export default function SettingsScreen({ navigation }) {
  const member = useMember();
  const organization = useOrganization();
  const isAdmin = useHasRole('admin');
  const isManager = useHasRole('manager');
  const { device } = useAdapters();
  const endSession = useSession((session) => session.signOut);
  const signOut = useConfirmedAction(
    () => SIGN_OUT,
    () => endSession(),
    "Couldn't sign out, retry",
  );
  const deletion = useDeletionRequest();
  const opens = (screen) => () => navigation.navigate(screen);

  return (
    <Page scroll title="Settings">
      {deletion.record && (
        <Banner
          tone="warn"
          icon="hourglass"
          title="Deletion requested"
          message="Your account and data will be deleted."
          action={{ label: 'View', onPress: opens('DataDeletion') }}
        />
      )}
      <PersonPanel
        member={member}
        caption={`${ROLE_NAMES[member.role]} at ${organization.name}`}
        onPress={opens('Profile')}
      />
      <Section title="Scanning">
        <ScanSwitchRow />
        <PhoneHealthRow />
      </Section>
      {isManager && (
        <Section title="Manage">
          {isAdmin && <Row icon="people" label="Team" onPress={opens('Team')} />}
          <Row icon="pricetags" label="Tags" onPress={opens('Tags')} />
          {isAdmin && <Row icon="phone-portrait" label="Devices" onPress={opens('Devices')} />}
          {isAdmin && <Row icon="business" label="Organization" onPress={opens('Organization')} />}
        </Section>
      )}
      <Section title="Account">
        <Row icon="lock-closed" label="Change password" onPress={opens('Password')} />
        <Row icon="log-out" label="Sign out" trailing={null} onPress={() => signOut.run()} />
      </Section>
      {!deletion.record && (
        <ActionButton
          kind="destructive"
          icon="trash"
          label="Request data deletion"
          onPress={opens('DataDeletion')}
        />
      )}
      <Words variant="small" tone="muted" center>
        Picket {device.appVersion}
      </Words>
    </Page>
  );
}
