import { PERMISSION_LOOKS } from './permissionLooks.js';
import SystemSheet from './SystemSheet.js';

export default function PermissionPrompt({ phone, kind }) {
  const { icon, question } = PERMISSION_LOOKS[kind];
  const answers = {
    granted: 'Allow',
    ...(kind === 'location' && { approximate: 'Approximate only' }),
    denied: "Don't allow",
  };
  const choices = Object.entries(answers).map(([status, label]) => ({
    label,
    run: () => phone.setPermission(kind, status),
  }));
  return <SystemSheet icon={icon} title={`Allow Picket to ${question}?`} choices={choices} />;
}
