import type { Platform } from '../../platform/platform.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Mail } from '../mail/mail.ts';
import type { Content } from '../content/content.ts';
import type { Module } from '../module.ts';

export interface Accounts extends Module {
  authenticate(token: string): Promise<string>;
}

export async function createAccounts(_needs: {
  platform: Platform;
  mail: Mail;
  content: Content;
}): Promise<Accounts> {
  return {
    routes: () => undefined,
    authenticate: () => Promise.reject(new Refusal('sign_in_required', 'The token is not valid.')),
  };
}
