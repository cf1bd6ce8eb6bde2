const WRONG_LOGIN = 'Wrong email or password';

const MESSAGES = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/invalid-email': 'Enter a valid email address',
  'auth/user-disabled': 'This account is switched off. Ask your administrator.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password',
};

export const isWrongLogin = (error) => MESSAGES[error.code] === WRONG_LOGIN;

/** Turns Firebase Authentication's known errors into refusals, like those of our own functions. */
export async function inUsersWords(request) {
  try {
    return await request;
  } catch (error) {
    if (!MESSAGES[error.code]) throw error;
    throw Object.assign(new Error(MESSAGES[error.code], { cause: error }), {
      code: error.code,
      refused: true,
    });
  }
}
