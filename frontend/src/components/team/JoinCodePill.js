import { Pill } from '../ui';

const LOOKS = {
  open: { label: 'Active', icon: 'checkmark-circle', tone: 'good' },
  used_up: { label: 'Used up', icon: 'people' },
  expired: { label: 'Expired', icon: 'time' },
  revoked: { label: 'Revoked', icon: 'ban' },
};

export default function JoinCodePill({ state }) {
  return <Pill {...LOOKS[state]} />;
}
