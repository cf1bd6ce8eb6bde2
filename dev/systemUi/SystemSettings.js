import PermissionToggles from './PermissionToggles.js';
import PhoneToggles from './PhoneToggles.js';
import SystemSheet from './SystemSheet.js';

const RADIOS = ['bluetooth', 'airplane'];

export default function SystemSettings({ phone }) {
  const back = { label: 'Back to Picket', run: () => phone.setState({ settingsOpen: false }) };
  return (
    <SystemSheet icon="settings" title="Phone settings" choices={[back]}>
      <PhoneToggles phone={phone} only={RADIOS} />
      <PermissionToggles phone={phone} />
    </SystemSheet>
  );
}
