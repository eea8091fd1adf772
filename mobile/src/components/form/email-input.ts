/** The props of a `TextField` for a user's sign-in address. */
export const EMAIL_INPUT_PROPS = {
  label: 'Work email',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
