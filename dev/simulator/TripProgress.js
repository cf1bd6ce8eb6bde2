import Glyph from '../browser/Glyph.js';
import { progressOf } from '../simulation/progress.js';
import { usePhoneState, useSimulationState } from './SimulationContext.js';
import styles from './tripCard.module.css';

/** The way from a move to the notices about it. `hint` shows until something has been moved. */
export default function TripProgress({ hint }) {
  const { steps, sentence } = progressOf(useSimulationState(), usePhoneState());
  return (
    <>
      <ol className={styles.steps}>
        {steps.map(({ label, done, note }) => (
          <li key={label} data-done={done}>
            <span className={styles.tick}>{done && <Glyph name="checkmark" size={13} />}</span>
            <span>
              {label} {note && <small title="Since the sighting that decided it">{note}</small>}
            </span>
          </li>
        ))}
      </ol>
      <p className={styles.sentence} role="status">
        {sentence ?? hint}
      </p>
    </>
  );
}
