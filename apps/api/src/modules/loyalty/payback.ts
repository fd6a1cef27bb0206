import { SECOND } from '@shop/rules/berlin-time';
import { XMLParser } from 'fast-xml-parser';
import { later, type Clock } from '../../platform/clock.ts';
import type { PaybackSettings } from '../../platform/settings.ts';
import type { LoyaltyProgramme } from './loyalty-programme.ts';
import { purchaseMessage, refundMessage, type Message, type Operation } from './payback-messages.ts';

/** Well inside the minute after which another process would take the job up again. */
const TIMEOUT_MS = 20 * SECOND;

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, processEntities: false });

type SoapBody = Partial<Record<`${Operation}Response`, { FaultMessage?: unknown }>> & { Fault?: unknown };

function soapBodyOf(text: string): SoapBody | undefined {
  try {
    return parser.parse(text).Envelope?.Body;
  } catch {
    // The parser's message would quote the answer, which may hold the member's number.
    return undefined;
  }
}

/** Only the fault's code is kept, because its text may quote the member's number or the credential. */
function assertAccepted(operation: Operation, status: number, text: string): void {
  const body = soapBodyOf(text);
  const answer = body?.[`${operation}Response`];
  const fault = body?.Fault ?? answer?.FaultMessage;
  if (fault) {
    const code = /\b[A-Z]+-\d{5}\b/.exec(JSON.stringify(fault))?.[0] ?? 'no code';
    throw new Error(`PAYBACK refused ${operation} (${code}).`);
  }
  if (status !== 200) throw new Error(`PAYBACK answered ${operation} with HTTP ${status}.`);
  if (answer === undefined) throw new Error(`PAYBACK's answer to ${operation} was not understood.`);
}

export function createPayback(settings: PaybackSettings, clock: Clock): LoyaltyProgramme {
  async function send({ operation, xml }: Message): Promise<void> {
    const timeout = new AbortController();
    const callOff = clock.at(later(clock.now(), TIMEOUT_MS), () =>
      timeout.abort(new Error(`PAYBACK did not answer ${operation} in time.`)),
    );
    try {
      const response = await fetch(settings.url, {
        method: 'POST',
        headers: { 'content-type': 'text/xml; charset=utf-8', soapaction: '""' },
        body: xml,
        // The credential is in the body, and must reach no other address.
        redirect: 'manual',
        signal: timeout.signal,
      }).catch((cause: unknown) => {
        throw timeout.signal.reason ?? new Error('PAYBACK cannot be reached.', { cause });
      });
      assertAccepted(operation, response.status, await response.text());
    } finally {
      callOff();
    }
  }

  return {
    credit: (credit) => send(purchaseMessage(settings, credit)),
    reverse: (reversal) => send(refundMessage(settings, reversal)),
  };
}
