import Mark from '@picket/frontend/src/components/ui/Mark.js';
import { useNow } from '@picket/frontend/src/hooks/useNow.js';
import { clockTime } from '@picket/frontend/src/utils/times.js';
import PushBanner from './PushBanner.js';
import styles from './screen.module.css';

const LONG_DATE = new Intl.DateTimeFormat('en-GB', { weekday: 'long', day: 'numeric', month: 'long' });

export default function HomeScreen({ phone, pushes }) {
  const now = useNow();
  return (
    <div className={styles.homeScreen}>
      <header>
        {LONG_DATE.format(now)}
        <time>{clockTime(now)}</time>
      </header>
      <div className={styles.tray}>
        {pushes.toReversed().map((push) => (
          <PushBanner key={push.id} phone={phone} push={push} />
        ))}
      </div>
      <button className={styles.appIcon} onClick={() => phone.setState({ foreground: true })}>
        <Mark size={64} />
        Picket
      </button>
    </div>
  );
}
