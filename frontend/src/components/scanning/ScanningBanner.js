import { useFaults, useHindrances } from '../../hooks/useScanning';
import ProblemBanner from './ProblemBanner';

/** Says why this phone is not scanning, unless its user chose that, and goes once that is mended. */
export default function ScanningBanner({ style }) {
  const [hindrance] = useHindrances();
  const fault = useFaults().find(({ stopsScanning }) => stopsScanning);
  const problem = hindrance ?? (fault && { ...fault, title: fault.summary });
  return problem && !problem.chosen ? <ProblemBanner problem={problem} style={style} /> : null;
}
