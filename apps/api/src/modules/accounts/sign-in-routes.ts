import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { logIn, logOut, refreshSession, register, type Session } from '@shop/contract/accounts';
import { API_PREFIX } from '@shop/contract/route';
import { berlinDate, MINUTE, SECOND } from '@shop/rules/berlin-time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Collection } from 'mongodb';
import { isDuplicateKey } from '../../platform/database/database.ts';
import { invalidFields, notFound, Refusal } from '../../platform/errors.ts';
import type { Router } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { presentCustomer, type CustomerDocument } from './customer-document.ts';
import { SESSION_MS, type Sessions, type Tokens } from './sessions.ts';

/** OWASP's parameters; the library's default variant is argon2id. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COOKIE = 'refresh_token';
/** Generous, since many phones share one address. */
const BY_ADDRESS = { rateLimit: { max: 60, timeWindow: MINUTE } };

export function addSignInRoutes(
  router: Router,
  { clock, settings }: Platform,
  customers: Collection<CustomerDocument>,
  sessions: Sessions,
): void {
  const secure = settings.publicUrl.startsWith('https:');
  const cookie = { httpOnly: true, sameSite: 'strict', secure, path: `${API_PREFIX}/auth` } as const;

  async function answerWith({ customerId, ...tokens }: Tokens, reply: FastifyReply): Promise<Session> {
    const customer = await customers.findOne({ _id: customerId });
    if (!customer) throw notFound('customer');
    const setCookie = router.app.serializeCookie(COOKIE, tokens.refreshToken, {
      ...cookie,
      maxAge: SESSION_MS / SECOND,
    });
    reply.header('set-cookie', setCookie).header('cache-control', 'no-store');
    return { ...tokens, customer: presentCustomer(customer) };
  }

  function refreshTokenOf(body: { refreshToken?: string }, request: FastifyRequest): string {
    return body.refreshToken ?? router.app.parseCookie(request.headers.cookie ?? '')[COOKIE] ?? '';
  }

  router.handle(
    register,
    async ({ body: { password, billingAddress, ...profile }, reply }) => {
      const eighteenthBirthday = `${String(Number(profile.birthDate.slice(0, 4)) + 18).padStart(4, '0')}${profile.birthDate.slice(4)}`;
      if (eighteenthBirthday.length > 10 || eighteenthBirthday > berlinDate(clock.now()))
        throw invalidFields({ path: 'birthDate', message: 'too_young' });
      const recipient = `${profile.firstName} ${profile.lastName}`;
      const customer: CustomerDocument = {
        _id: randomUUID(),
        authUserId: randomUUID(),
        ...profile,
        passwordHash: await hash(password, ARGON2),
        invoiceEligible: false,
        addresses: [{ id: randomUUID(), kind: 'billing', recipient, addition: '', ...billingAddress }],
        createdAt: clock.now(),
      };
      await customers.insertOne(customer).catch((error: unknown) => {
        throw isDuplicateKey(error)
          ? new Refusal('email_taken', 'This e-mail address has an account already.')
          : error;
      });
      return answerWith(await sessions.begin(customer), reply);
    },
    BY_ADDRESS,
  );

  router.handle(
    logIn,
    async ({ body: { email, password }, reply }) => {
      const customer = await customers.findOne({ email });
      // Hashing for strangers too keeps the time of the answer from telling who has an account.
      const matches = customer ? await verify(customer.passwordHash, password) : await hash(password, ARGON2);
      if (!customer || !matches)
        throw new Refusal('invalid_credentials', 'The e-mail address or the password is wrong.');
      return answerWith(await sessions.begin(customer), reply);
    },
    BY_ADDRESS,
  );

  router.handle(refreshSession, async ({ body, request, reply }) =>
    answerWith(await sessions.refresh(refreshTokenOf(body, request)), reply),
  );

  router.handle(logOut, async ({ body, request, reply }) => {
    await sessions.end(refreshTokenOf(body, request));
    reply.header('set-cookie', router.app.serializeCookie(COOKIE, '', { ...cookie, maxAge: 0 }));
  });
}
