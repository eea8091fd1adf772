/** The props of a `TextField` that ends a form with a new password. */
export const NEW_PASSWORD_INPUT_PROPS = {
  label: 'New password',
  hint: 'At least 12 characters. A few unrelated words work well.',
  isPassword: true,
  autoComplete: 'new-password',
  returnKeyType: 'go',
} as const;
