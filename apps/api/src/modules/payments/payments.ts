import { later } from '../../platform/clock.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Module } from '../module.ts';
import type { PaymentProvider } from './payment-provider.ts';
import { createTestProvider } from './test-provider.ts';

export type { Payment, PaymentProvider } from './payment-provider.ts';

/** Below the app's ten seconds, so that it hears why it waited. */
const PROVIDER_TIMEOUT_MS = 4000;

export interface Payments extends Module {
  takesCards: boolean;
  /** A provider that is missing, slow or failing gives `payment_unavailable`. */
  ask<T>(question: (provider: PaymentProvider) => Promise<T>): Promise<T>;
}

export type ProviderChoice = (configured: PaymentProvider | undefined) => PaymentProvider | undefined;

export async function createPayments(needs: {
  platform: Platform;
  chooseProvider?: ProviderChoice;
}): Promise<Payments> {
  const { settings, clock, log } = needs.platform;
  const testProvider = settings.testPayments ? await createTestProvider(needs.platform) : undefined;
  const provider = needs.chooseProvider ? needs.chooseProvider(testProvider) : testProvider;

  return {
    routes: (router) => testProvider?.routes(router),
    takesCards: provider !== undefined,
    async ask(question) {
      const timeout = Promise.withResolvers<never>();
      const callOff = clock.at(later(clock.now(), PROVIDER_TIMEOUT_MS), () =>
        timeout.reject(new Error('Timed out')),
      );
      try {
        if (!provider) throw new Error('No payment provider is set up');
        return await Promise.race([question(provider), timeout.promise]);
      } catch (error) {
        log.warn({ err: error }, 'The payment provider gave no answer');
        throw new Refusal(
          'payment_unavailable',
          'The payment service does not answer. Try again in a moment.',
        );
      } finally {
        callOff();
      }
    },
  };
}
