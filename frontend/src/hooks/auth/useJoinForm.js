import { joinAsNewUserSchema } from '@picket/core';
import { useRef } from 'react';
import { isWrongLogin } from '../../api/authFailures';
import { startSession } from '../../api/session';
import { joinWithCode } from '../../api/team';
import { useSaveForm } from '../useSaveForm';

export const JOIN_FAILED = "Couldn't join. Check your connection and try again.";

/** The form that joins a new user and signs them in. */
export function useJoinForm(email) {
  // A try whose answer was lost may have made the account and spent the code, so its retry is refused.
  const mayHaveJoined = useRef(false);

  async function joinAndSignIn(firebase, person) {
    let refusal;
    try {
      await joinWithCode(firebase, person);
      mayHaveJoined.current = true;
    } catch (error) {
      if (!error.refused) mayHaveJoined.current = true;
      if (!error.refused || !mayHaveJoined.current) throw error;
      refusal = error;
    }
    await startSession(firebase, person).catch((error) => {
      throw refusal && isWrongLogin(error) ? refusal : error;
    });
  }

  return useSaveForm({
    schema: joinAsNewUserSchema,
    defaults: { code: '', name: '', email, password: '' },
    save: joinAndSignIn,
    failureMessage: JOIN_FAILED,
  });
}
