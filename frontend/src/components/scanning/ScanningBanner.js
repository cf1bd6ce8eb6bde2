import { useFaults, useHindrances } from '../../hooks/scanning/useScanning';
import ProblemBanner from './ProblemBanner';

const NO_PUSHES = {
  title: 'Notifications are off',
  message: 'This phone stays silent when an asset leaves.',
};

/**
 * Says why this phone is not scanning, and goes once that is mended. Someone who chose not to scan is told
 * only if alerts cannot reach them.
 */
export default function ScanningBanner({ style }) {
  const hindrances = useHindrances();
  const fault = useFaults().find(({ stopsScanning }) => stopsScanning);
  const muted = hindrances.find(({ id }) => id === 'notifications_denied');
  const worst = hindrances[0] ?? (fault && { ...fault, title: fault.summary });
  const problem = worst?.chosen ? muted && { ...muted, ...NO_PUSHES } : worst;
  return problem ? <ProblemBanner problem={problem} style={style} /> : null;
}
