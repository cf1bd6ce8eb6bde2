import * as z from 'zod';
import { BAD_JOIN_CODE, normalizeJoinCode } from '../access/joinCodes.js';
import { ROLES } from '../access/roles.js';
import { LIMITS } from '../limits.js';
import { unique } from '../lists.js';
import { visibleText } from '../text.js';
import { idField, nameField, tagIdsField, wholeNumberField } from './fields.js';

const EMAIL_LENGTH = 254;
const TYPED_CODE_LENGTH = 64;
const TIME_ZONE_LENGTH = 64;
const INVITATIONS_PER_CALL = 100;
const BAD_EMAIL = 'Enter an email address, like sam@example.com';
const BAD_TIME_ZONE = 'Choose a time zone by name, like America/Chicago';

/** Undoes what copying a link and a phone's curly apostrophes do to addresses. */
const plainAddresses = (text) =>
  visibleText(text).toLowerCase().replaceAll('mailto:', '').replaceAll('’', "'").trim();

const emailField = z
  .string(BAD_EMAIL)
  .overwrite(plainAddresses)
  .max(EMAIL_LENGTH, BAD_EMAIL)
  .pipe(z.email(BAD_EMAIL));

const currentPasswordField = z.string('Enter your password').min(1, 'Enter your password');

const newPasswordField = z
  .string('Choose a password')
  .min(LIMITS.password.min, `At least ${LIMITS.password.min} characters`)
  .max(LIMITS.password.max, `At most ${LIMITS.password.max} characters`);

const roleField = z.enum(ROLES, 'Choose a role: admin, manager or staff');

const joinCodeField = z
  .string(BAD_JOIN_CODE)
  .max(TYPED_CODE_LENGTH, BAD_JOIN_CODE)
  .transform(normalizeJoinCode)
  .pipe(z.string(BAD_JOIN_CODE));

/** The zone's name in its usual letter case; null when there is no such zone. */
function knownTimeZone(name) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions();
    // Intl answers with a city's former name (Calcutta for Kolkata), which nobody chose.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch (error) {
    if (error.name === 'RangeError') return null;
    throw error;
  }
}

const timeZoneField = z
  .string(BAD_TIME_ZONE)
  .trim()
  .max(TIME_ZONE_LENGTH, BAD_TIME_ZONE)
  // Abbreviations are ambiguous: Intl takes BST for Bangladesh.
  .regex(/\/|^utc$/i, BAD_TIME_ZONE)
  .transform((name) => knownTimeZone(name.replaceAll(' ', '_')))
  .pipe(z.string(BAD_TIME_ZONE));

/** The words of a pasted list that are addresses, or were meant to be. Names and headings are passed over. */
const addressesIn = (text) => text.split(/[\s,;<>"()]+/).filter((word) => /@|\w\.\w\w/.test(word));

const addressListField = z
  .string(BAD_EMAIL)
  .max(INVITATIONS_PER_CALL * EMAIL_LENGTH, `At most ${INVITATIONS_PER_CALL} addresses`)
  .transform((text) => unique(addressesIn(plainAddresses(text))))
  .pipe(
    z
      .array(z.string())
      .min(1, BAD_EMAIL)
      .max(INVITATIONS_PER_CALL, `At most ${INVITATIONS_PER_CALL} addresses`)
      .superRefine((addresses, context) => {
        const wrong = addresses.find((address) => !emailField.safeParse(address).success);
        if (wrong) context.addIssue(`“${wrong.slice(0, LIMITS.nameLength)}” is not an email address`);
      }),
  );

export const signInSchema = z.object({ email: emailField, password: currentPasswordField });
export const passwordResetSchema = z.object({ email: emailField });
export const passwordCheckSchema = z.object({ password: currentPasswordField });
export const passwordChangeSchema = passwordCheckSchema.extend({ newPassword: newPasswordField });
export const profileSchema = z.object({ name: nameField() });

export const joinCodeSchema = z.object({ code: joinCodeField });
export const joinCodeMailSchema = joinCodeSchema.extend({ addresses: addressListField });
export const newJoinCodeSchema = z.object({
  draftId: idField.nullish(),
  role: roleField,
  tagIds: tagIdsField.default([]),
  expiresInDays: wholeNumberField(LIMITS.joinCodeDays, 'Days'),
  maxUses: wholeNumberField(LIMITS.joinCodeUses, 'Uses'),
});

export const joinSignedInSchema = joinCodeSchema.extend({ name: nameField() });
export const joinAsNewUserSchema = joinSignedInSchema.extend({
  email: emailField,
  password: newPasswordField,
});
export const joinSchema = joinAsNewUserSchema.partial({ email: true, password: true });

export const memberIdSchema = z.object({ userId: idField });
export const memberSchema = memberIdSchema.extend({
  role: roleField.optional(),
  tagIds: tagIdsField.optional(),
});

export const organizationSchema = z.object({ name: nameField(), timeZone: timeZoneField });
export const organizationDeletionSchema = z.object({ name: nameField() });
export const newOrganizationSchema = z.object({
  name: nameField(),
  timeZone: timeZoneField.default('UTC'),
  adminName: nameField(),
  adminEmail: emailField,
});
