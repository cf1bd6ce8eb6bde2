import { useStore } from 'zustand';
import { PERMISSION_LOOKS } from './permissionLooks.js';
import Toggles from './Toggles.js';

export default function PermissionToggles({ phone }) {
  const permissions = useStore(phone, (state) => state.permissions);
  const switches = Object.entries(PERMISSION_LOOKS).map(([kind, look]) => ({
    ...look,
    on: permissions[kind] === 'granted',
    set: (on) => phone.setPermission(kind, on ? 'granted' : 'denied'),
  }));
  return <Toggles label="Permissions" switches={switches} />;
}
