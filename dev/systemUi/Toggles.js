import Glyph from '../browser/Glyph.js';
import styles from './toggles.module.css';

/** A row of round switches. Each of `switches` is `{ label, icon, on, set }`. */
export default function Toggles({ label: groupLabel, switches }) {
  return (
    <div className={styles.row} role="group" aria-label={groupLabel}>
      {switches.map(({ label, icon, on, set }) => (
        <button key={label} role="switch" aria-checked={on} onClick={() => set(!on)}>
          <span className={styles.disc}>
            <Glyph name={icon} />
          </span>
          {label}
        </button>
      ))}
    </div>
  );
}
