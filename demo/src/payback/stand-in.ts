import Fastify, { type FastifyReply } from 'fastify';
import { answer, readRequest, soapFault, type PaybackRequest, type Receipt } from './messages.ts';

/** `slow` never answers; `losing-answers` books the points and then drops the connection. */
export type Behaviour = 'well' | 'slow' | 'down' | 'nonsense' | 'refusing' | 'losing-answers';

export interface PaybackStandIn {
  /** The settings that connect a shop to it. */
  env: Record<string, string>;
  /** Every readable request, repeated and refused ones too. */
  requests: Receipt[];
  balanceOf(member: string): number;
  behave(behaviour: Behaviour): void;
  close(): Promise<void>;
}

const PRINCIPAL = 'stand-in';
const CREDENTIAL = 'stand-in <&> credential';

/** Answers as this project believes PAYBACK does. Its fault codes are made up, and it forgets all on closing. */
export async function startPaybackStandIn(): Promise<PaybackStandIn> {
  const requests: Receipt[] = [];
  const booked = new Map<string, Receipt>();
  let behaviour: Behaviour = 'well';

  function faultOf({ principal, credential, receipt }: PaybackRequest): string | undefined {
    if (principal !== PRINCIPAL || credential !== CREDENTIAL) return 'EXTINT-00002 Unknown partner';
    if (behaviour === 'refusing') return `EXTINT-00003 Unknown member ${encodeURIComponent(receipt.member)}`;
    return undefined;
  }

  function respond(request: PaybackRequest, reply: FastifyReply): void {
    const { operation, receipt } = request;
    requests.push(receipt);
    if (behaviour === 'slow') return;
    if (behaviour === 'down') return void reply.code(503).send('Service Unavailable');
    if (behaviour === 'nonsense') return void reply.type('text/html').send('<html><p>Wartung<br></html>');
    const fault = faultOf(request);
    if (!fault) booked.set(receipt.receiptNumber, receipt);
    if (behaviour === 'losing-answers') reply.raw.destroy();
    else reply.send(answer(operation, fault));
  }

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('text/xml', { parseAs: 'string' }, (_request, xml, done) => done(null, xml));
  app.setErrorHandler((_error, _request, reply) =>
    reply.code(500).send(soapFault('EXTINT-00001 Invalid message')),
  );
  app.post<{ Body: string }>('/', (request, reply) =>
    respond(readRequest(request.body), reply.type('text/xml')),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    env: {
      SHOP_PAYBACK_URL: url,
      SHOP_PAYBACK_PARTNER: 'demo',
      SHOP_PAYBACK_PRINCIPAL: PRINCIPAL,
      SHOP_PAYBACK_CREDENTIAL: CREDENTIAL,
      SHOP_PAYBACK_ALIAS_TYPE: '1',
      SHOP_PAYBACK_CHANNEL: '4',
    },
    requests,
    balanceOf: (member) =>
      [...booked.values()].reduce(
        (sum, receipt) => sum + (receipt.member === member ? receipt.points : 0),
        0,
      ),
    behave: (next) => void (behaviour = next),
    close: () => app.close(),
  };
}
