import PermissionToggles from '../systemUi/PermissionToggles.js';
import PhoneToggles from '../systemUi/PhoneToggles.js';
import Card from './Card.js';
import { useSimulation } from './SimulationContext.js';
import styles from './desk.module.css';

export default function PhoneCard() {
  const { phone, restartApp, reinstallApp } = useSimulation();
  const restarts = (
    <span className={styles.links}>
      <button onClick={restartApp}>Restart app</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </span>
  );
  return (
    <Card title="This phone" aside={restarts}>
      <PhoneToggles phone={phone} />
      <h3 className={styles.caption}>Permissions</h3>
      <PermissionToggles phone={phone} />
    </Card>
  );
}
