import { SECOND_MS } from '@picket/core';
import { useEffect, useRef, useState } from 'react';
import PushBanner from './PushBanner.js';
import styles from './screen.module.css';

const SHOWN_MS = 12 * SECOND_MS;

/** A push that arrives while the app is open shows for a while, and then waits on the home screen. */
export default function HeadsUp({ phone, pushes }) {
  const [push, setPush] = useState(null);
  const region = useRef(null);

  useEffect(() => phone.signals.pushReceived.listen(() => setPush(phone.getState().pushes.at(-1))), [phone]);
  useEffect(() => {
    if (!push) return undefined;
    const timer = setInterval(() => region.current.matches(':hover') || setPush(null), SHOWN_MS);
    return () => clearInterval(timer);
  }, [push]);

  return (
    <div ref={region} aria-live="polite">
      {pushes.includes(push) && (
        <div key={push.id} className={styles.headsUp}>
          <PushBanner phone={phone} push={push} />
        </div>
      )}
    </div>
  );
}
