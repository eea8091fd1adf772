import type { Agency } from '@hearthline/contracts/agencies/schemas';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@hearthline/contracts/auth/schemas';
import type { Mail } from '../../infrastructure/mail';
import { SETUP_TOKEN_LIFETIME_DAYS } from './password-setup';

interface Recipient {
  email: string;
  displayName: string;
}

function listSetupInstructions(token: string): string[] {
  return [
    `Open this link on your phone to choose a password:\nhearthline://setup?token=${token}`,
    `Or tap "Set up account" in the app and paste this setup code:\n${token}`,
    `It works once and expires in ${SETUP_TOKEN_LIFETIME_DAYS} days.`,
  ];
}

export function createInvitationMail(recipient: Recipient, agency: Agency, token: string): Mail {
  return {
    to: recipient.email,
    subject: 'Set up your Hearthline account',
    text: [
      `Hello ${recipient.displayName},`,
      `You have been invited to ${agency.name} on Hearthline.`,
      ...listSetupInstructions(token),
    ].join('\n\n'),
  };
}

export function createPasswordResetMail(recipient: Recipient, agency: Agency, token: string): Mail {
  return {
    to: recipient.email,
    subject: 'Reset your Hearthline password',
    text: [
      `Hello ${recipient.displayName},`,
      `A password reset was approved for your account at ${agency.name}.`,
      ...listSetupInstructions(token),
      'If you did not ask for this, tell your agency’s owner. Your password has not changed.',
    ].join('\n\n'),
  };
}

export function createSignInCodeMail(recipient: Recipient, code: string): Mail {
  return {
    to: recipient.email,
    subject: 'Your Hearthline sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It is valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it.`,
      'If you did not just sign in, change your password.',
    ].join('\n\n'),
  };
}
