export const SAVE_FAILED = "Couldn't save, retry";
export const DELETE_FAILED = "Couldn't delete, retry";

const NO_CONNECTION = 'Check your connection and try again.';
const CAUSES = {
  'permission-denied': "You don't have access to this any more. Ask your administrator.",
  'resource-exhausted': 'The server is busy. Try again in a minute.',
  'failed-precondition': "The server isn't ready for this yet. Tell your administrator if it lasts.",
};

/** What to tell the user about an error. Only a refusal's own message was written for them. */
export function describeFailure(error, otherwise) {
  if (error?.refused) return error.message;
  return otherwise ?? CAUSES[error?.code] ?? NO_CONNECTION;
}

/** Logs an error that is our fault. Those with a code come from the network or the server, and are shown. */
export function logIfUnexpected(error) {
  if (!error?.code && !error?.refused) console.error(error);
}
