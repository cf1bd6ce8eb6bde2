import { unique } from '@picket/core';
import { useState } from 'react';
import Glyph from '../browser/Glyph.js';
import Card from './Card.js';
import MailReader from './MailReader.js';
import { useSimulation, useSimulationState } from './SimulationContext.js';
import styles from './mailbox.module.css';

/** An alert's subject ends with its time in brackets, which reads better on a line of its own. */
function Subject({ text }) {
  const [, news, time] = /^(.*?)(?: \(([^()]*\d:\d[^()]*)\))?$/.exec(text);
  return (
    <>
      {news} {time && <time>{time}</time>}
    </>
  );
}

function AddressSelect({ address }) {
  const { openMailbox } = useSimulation();
  const addresses = useSimulationState((state) => state.addresses);
  return (
    <select
      className={styles.address}
      aria-label="Whose mail"
      value={address ?? ''}
      onChange={({ target }) => openMailbox(target.value)}
    >
      {unique([address ?? '', ...addresses])
        .toSorted()
        .map((option) => (
          <option key={option} value={option}>
            {option || 'Choose an address'}
          </option>
        ))}
    </select>
  );
}

export default function Mailbox() {
  const address = useSimulationState((state) => state.address);
  const mails = useSimulationState((state) => state.mails);
  const [readIds, setReadIds] = useState([]);
  const [opened, setOpened] = useState(null);

  function open(mail) {
    setOpened(mail);
    setReadIds([...readIds, mail.id]);
  }

  return (
    <Card title="Mailbox" aside={<AddressSelect address={address} />}>
      {mails.length === 0 ? (
        <div className={styles.empty}>
          <Glyph name="mail-open-outline" size={30} />
          {address ? 'No mail yet.' : 'Mail to whoever is signed in arrives here.'}
        </div>
      ) : (
        <ul className={styles.mails}>
          {mails.toReversed().map((mail) => (
            <li key={mail.id}>
              <button
                data-new={mail.at > performance.timeOrigin && !readIds.includes(mail.id)}
                onClick={() => open(mail)}
              >
                <Subject text={mail.subject} />
              </button>
            </li>
          ))}
        </ul>
      )}
      {opened && <MailReader mail={opened} onClose={() => setOpened(null)} />}
    </Card>
  );
}
