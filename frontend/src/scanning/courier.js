import { logIfUnexpected } from '../utils/failures';

/**
 * Runs the phone's `errands()` to the server, one at a time. Each fails alone. The function that it gives
 * asks for a round, and resolves after one that began later than the request.
 */
export function createCourier({ store, noteFault }, errands) {
  let latestRound = Promise.resolve();
  let roundWaits = false;

  async function runRound() {
    roundWaits = false;
    let failure = null;
    for (const errand of errands()) {
      if (!store.getState().online) break;
      try {
        await errand();
      } catch (error) {
        logIfUnexpected(error);
        failure = error;
      }
    }
    noteFault('server', failure);
  }

  return function contactServer() {
    if (!roundWaits) latestRound = latestRound.then(runRound);
    roundWaits = true;
    return latestRound;
  };
}
