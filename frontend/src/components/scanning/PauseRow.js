import { useScanner } from '../../context/RuntimeContext';
import { useScannerState } from '../../hooks/scanning/useScanning';
import { useNow } from '../../hooks/useNow';
import { nextMorning } from '../../scanning/pause';
import { clockTime } from '../../utils/times';
import { Row } from '../ui';

export default function PauseRow() {
  const { pauseUntil } = useScanner();
  const paused = useScannerState((state) => state.hindrances.includes('paused'));
  const morning = useNow(nextMorning);

  if (paused) return <Row icon="play" label="Resume now" trailing={null} onPress={() => pauseUntil(0)} />;
  return (
    <Row
      icon="moon"
      label="Pause until tomorrow"
      detail={`Starts again at ${clockTime(morning)}`}
      trailing={null}
      onPress={() => pauseUntil(morning)}
    />
  );
}
