import { Pill } from '../ui';

export default function MissingPill() {
  return <Pill label="Missing" icon="flag" tone="bad" />;
}
