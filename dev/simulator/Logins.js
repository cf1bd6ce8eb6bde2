import { ROLE_NAMES } from '@picket/core';
import { useSimulation, useSimulationState } from './SimulationContext.js';
import styles from './logins.module.css';

const initialsOf = (name) => name.replace(/(\S)\S*\s*/g, '$1');

export default function Logins() {
  const { signIn } = useSimulation();
  const logins = useSimulationState((state) => state.world.demo?.logins);
  const email = useSimulationState((state) => state.user?.email);
  const failure = useSimulationState((state) => state.signInFailure);
  if (!logins) return null;

  return (
    <div className={styles.logins} role="group" aria-label="Sign in as">
      {failure ? (
        <span role="alert">{failure.message}</span>
      ) : (
        <span>{email ? 'Signed in as' : 'Sign in as'}</span>
      )}
      {logins.map((login) => (
        <button
          key={login.role}
          aria-pressed={login.email === email}
          title={`${login.email}, password ${login.password}`}
          onClick={() => login.email === email || signIn(login)}
        >
          <span className={styles.initials} aria-hidden>
            {initialsOf(login.name)}
          </span>
          <strong>{ROLE_NAMES[login.role]}</strong>
          <small>{login.name}</small>
        </button>
      ))}
    </div>
  );
}
