import { LIMITS } from '@picket/core';

// The props that give each kind of field its keyboard and its autofill.
export const NAME_FIELD = { name: 'name', label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' };

export const EMAIL_FIELD = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const JOIN_CODE_FIELD = {
  name: 'code',
  label: 'Join code',
  placeholder: '8 letters and digits',
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
};

export const PASSWORD_FIELD = {
  name: 'password',
  label: 'Password',
  secret: true,
  autoComplete: 'current-password',
};

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: `At least ${LIMITS.password.min} characters.`,
};

/** The keyboard's return key moves on to the field `name`. */
export const thenFocus = (form, name) => ({
  enterKeyHint: 'next',
  blurOnSubmit: false,
  onSubmitEditing: () => form.setFocus(name),
});

export const thenSubmit = (form) => ({ enterKeyHint: 'done', onSubmitEditing: form.submit });
