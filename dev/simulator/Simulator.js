import Mark from '@picket/frontend/src/components/ui/Mark.js';
import { useState } from 'react';
import { useThemeVariables } from '../browser/useThemeVariables.js';
import Logins from './Logins.js';
import Mailbox from './Mailbox.js';
import PhoneCard from './PhoneCard.js';
import PhoneFrame from './PhoneFrame.js';
import { SimulationContext } from './SimulationContext.js';
import TripCard from './TripCard.js';
import WorldMap from './map/WorldMap.js';
import styles from './desk.module.css';

export default function Simulator() {
  const theme = useThemeVariables();
  const [simulation, setSimulation] = useState(null);

  return (
    <main className={styles.desk} style={theme}>
      <PhoneFrame onBoot={setSimulation} />
      <SimulationContext value={simulation}>
        <div className={styles.bench}>
          <header className={styles.masthead}>
            <Mark size={34} />
            <h1>
              Picket <span>Simulator</span>
            </h1>
            {simulation && <Logins />}
          </header>
          {simulation && (
            <>
              <WorldMap />
              <div className={styles.cards}>
                <TripCard />
                <Mailbox />
                <PhoneCard />
              </div>
            </>
          )}
        </div>
      </SimulationContext>
    </main>
  );
}
