import { SECOND_MS } from '@picket/core';
import { useEffect, useState } from 'react';
import PushBanner from './PushBanner.js';
import styles from './screen.module.css';

const SHOWN_MS = 12 * SECOND_MS;

/** A push that arrives while the app is open shows for a while, and then waits on the home screen. */
export default function HeadsUp({ phone, pushes }) {
  const [push, setPush] = useState(null);

  useEffect(() => phone.signals.pushReceived.listen(() => setPush(phone.getState().pushes.at(-1))), [phone]);
  useEffect(() => {
    const timer = setTimeout(setPush, SHOWN_MS, null);
    return () => clearTimeout(timer);
  }, [push]);

  return (
    <div aria-live="polite">
      {pushes.includes(push) && (
        <div key={push.id} className={styles.headsUp}>
          <PushBanner phone={phone} push={push} />
        </div>
      )}
    </div>
  );
}
