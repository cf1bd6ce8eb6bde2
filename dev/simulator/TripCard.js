import { STATUS_LOOKS } from '@picket/frontend/src/constants/statuses.js';
import Glyph from '../browser/Glyph.js';
import { chosenBeacon } from '../simulation/carrying.js';
import { sitesAt } from '../simulation/routes.js';
import AssetSelect from './AssetSelect.js';
import Card from './Card.js';
import { useSimulation, useSimulationState } from './SimulationContext.js';
import TripProgress from './TripProgress.js';
import styles from './tripCard.module.css';

const BUTTON_ROWS = [
  { carryOut: 'Carry it out', bringBack: 'Bring it back' },
  { signInAsAdmin: 'Start as the admin' },
  { putBesidePhone: 'Put it beside the phone' },
];

/** The one action that makes sense now, if there is any, and a `hint` about it. */
function nextMove({ user, world }, beacon) {
  if (!user && !world.demo) return { hint: 'Sign in on the phone.' };
  if (!user) {
    const [{ email, password }] = world.demo.logins;
    return { action: 'signInAsAdmin', hint: `Or sign in on the phone as ${email}, password ${password}` };
  }
  if (!beacon) return { hint: 'Add an asset in the app. “Scan nearby” finds the spare beacons.' };
  if (!beacon.position) return { action: 'putBesidePhone', hint: 'No phone has heard this beacon yet.' };
  if (world.sites.length === 0) return { hint: 'Draw a site in the app, around the phone.' };
  return sitesAt(world.sites, beacon.position).length > 0
    ? { action: 'carryOut', hint: 'The phone goes along and hears its beacon, and Picket does the rest.' }
    : { action: 'bringBack', hint: 'Its beacon is outside every site.' };
}

function StatusBadge({ status }) {
  const { label, icon, tone } = STATUS_LOOKS[status];
  return (
    <span className={styles.status} style={{ color: `var(--${tone})`, background: `var(--${tone}Tint)` }}>
      <Glyph name={icon} size={14} />
      {label}
    </span>
  );
}

export default function TripCard() {
  const simulation = useSimulation();
  const state = useSimulationState();
  const beacon = chosenBeacon(state);
  const next = nextMove(state, beacon);
  const busy = Boolean(state.carriedKey);
  const buttons = BUTTON_ROWS.find((row) => next.action in row) ?? BUTTON_ROWS[0];

  return (
    <Card title="Try an alert" aside={beacon && <StatusBadge status={beacon.asset.status} />}>
      <AssetSelect chosenKey={beacon?.key} disabled={busy || !beacon} />
      <div className={styles.buttons}>
        {Object.entries(buttons).map(([action, label]) => (
          <button key={action} disabled={busy || action !== next.action} onClick={simulation[action]}>
            {label}
          </button>
        ))}
      </div>
      <TripProgress hint={next.hint} />
    </Card>
  );
}
