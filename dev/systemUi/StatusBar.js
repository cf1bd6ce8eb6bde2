import { useNow } from '@picket/frontend/src/hooks/useNow.js';
import { clockTime } from '@picket/frontend/src/utils/times.js';
import Glyph from '../browser/Glyph.js';
import styles from './screen.module.css';

export default function StatusBar({ airplane, bluetooth }) {
  const time = useNow(clockTime);
  return (
    <div className={styles.statusBar} aria-hidden>
      <span>{time}</span>
      <span className={styles.camera} />
      <span>
        {bluetooth && <Glyph name="bluetooth" size={15} />}
        <Glyph name={airplane ? 'airplane' : 'cellular'} size={16} />
        <Glyph name="battery-full" size={23} />
      </span>
    </div>
  );
}
