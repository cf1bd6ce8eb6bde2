import Mark from '@picket/frontend/src/components/ui/Mark.js';
import { useNow } from '@picket/frontend/src/hooks/useNow.js';
import { elapsedSince } from '@picket/frontend/src/utils/times.js';
import Glyph from '../browser/Glyph.js';
import styles from './pushBanner.module.css';

export default function PushBanner({ phone, push }) {
  const age = useNow((now) => elapsedSince(push.at, now));
  return (
    <div className={styles.banner} role="group" aria-label="Push notification">
      <button className={styles.open} onClick={() => phone.openPush(push)}>
        <Mark size={38} />
        <span className={styles.words}>
          <strong>{push.title}</strong>
          <time>{age}</time>
          <span>{push.message}</span>
        </span>
      </button>
      <button className={styles.dismiss} aria-label="Dismiss" onClick={() => phone.dismissPush(push)}>
        <Glyph name="close" size={14} />
      </button>
    </div>
  );
}
