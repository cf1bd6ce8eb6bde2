import { carryOutDeletions } from '../services/deletions.js';
import { forgetOldGuesses } from '../services/joinGuesses.js';

export const deletionSchedules = {
  carryOutDeletions: { everyMinutes: 60, options: { timeoutSeconds: 1800 }, run: carryOutDeletions },
  forgetOldGuesses: { everyMinutes: 60, run: forgetOldGuesses },
};
