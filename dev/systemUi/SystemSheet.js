import Glyph from '../browser/Glyph.js';
import styles from './sheet.module.css';

/** Each of `choices` is `{ label, run }`, and the first is the likely one. */
export default function SystemSheet({ icon, title, choices, children }) {
  return (
    <div className={styles.scrim}>
      <section className={styles.sheet} role="dialog" aria-label={title}>
        <span className={styles.icon}>
          <Glyph name={icon} size={26} />
        </span>
        <h2>{title}</h2>
        {children}
        <div className={styles.choices}>
          {choices.map(({ label, run }) => (
            <button key={label} onClick={run}>
              {label}
            </button>
          ))}
        </div>
      </section>
    </div>
  );
}
