import { useScanner } from '../../context/RuntimeContext';
import { useScannerState } from '../../hooks/scanning/useScanning';
import { SwitchRow } from '../ui';

export default function ScanSwitchRow() {
  const { setEnabled } = useScanner();
  const enabled = useScannerState((state) => state.enabled);
  return <SwitchRow icon="bluetooth" label="Scan for beacons" value={enabled} onChange={setEnabled} />;
}
