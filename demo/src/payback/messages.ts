import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

export interface Receipt {
  receiptNumber: string;
  /** The receipt number of the purchase, where this is a refund. */
  refunds?: string;
  member: string;
  amount: string;
  /** Negative for a refund. */
  points: number;
  paymentType?: string;
  effectiveAt: string;
}

export interface PaybackRequest {
  operation: string;
  principal: string;
  credential: string;
  receipt: Receipt;
}

const receiptNumber = z.string().min(1).max(36);
const legalValue = z.object({ LegalAmount: z.string().regex(/^\d+(\.\d{1,3})?$/) });

const eventSchema = z.object({
  ConsumerIdentification: z.object({
    ConsumerAuthentication: z.object({ Principal: z.string(), Credential: z.string() }),
  }),
  Authentication: z.object({
    Identification: z.object({ Alias: z.string().max(60), AliasType: z.string() }),
  }),
  CollectEventData: z.object({
    Partner: z.object({ PartnerShortName: z.string().max(10) }),
    EffectiveDate: z.iso.datetime({ offset: true }),
    ReceiptNumber: receiptNumber,
    CommunicationChannel: z.enum(['4', '15']),
  }),
  PurchaseEventType: z.enum(['1', '2']),
  Transactions: z.object({
    TransactionType: z.enum(['100', '102']),
    TotalPoints: z.object({ LoyaltyAmount: z.coerce.number().int().nonnegative() }),
  }),
});

const bodySchema = z.union([
  z.object({
    ProcessPurchaseEventRequest: eventSchema.extend({
      RewardableLegalValue: legalValue,
      PaymentType: z.enum(['2', '9', '99']),
    }),
  }),
  z.object({
    RefundPurchaseEventRequest: eventSchema.extend({
      ReferenceReceiptNumber: receiptNumber,
      RefundLegalValue: legalValue,
    }),
  }),
]);

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });

/** Throws for anything but a complete purchase or refund. */
export function readRequest(xml: string): PaybackRequest {
  const body = bodySchema.parse(parser.parse(xml).Envelope.Body);
  const event =
    'RefundPurchaseEventRequest' in body ? body.RefundPurchaseEventRequest : body.ProcessPurchaseEventRequest;
  const { TransactionType, TotalPoints } = event.Transactions;
  const isRefund = 'RefundLegalValue' in event;
  return {
    operation: isRefund ? 'RefundPurchaseEvent' : 'ProcessPurchaseEvent',
    principal: event.ConsumerIdentification.ConsumerAuthentication.Principal,
    credential: event.ConsumerIdentification.ConsumerAuthentication.Credential,
    receipt: {
      receiptNumber: event.CollectEventData.ReceiptNumber,
      member: event.Authentication.Identification.Alias,
      effectiveAt: event.CollectEventData.EffectiveDate,
      points: (TransactionType === '102' ? -1 : 1) * TotalPoints.LoyaltyAmount,
      ...(isRefund
        ? { refunds: event.ReferenceReceiptNumber, amount: event.RefundLegalValue.LegalAmount }
        : { amount: event.RewardableLegalValue.LegalAmount, paymentType: event.PaymentType }),
    },
  };
}

function envelope(body: string): string {
  return `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${body}</s:Body></s:Envelope>`;
}

export function answer(operation: string, fault?: string): string {
  const name = `p:${operation}Response`;
  const content = fault ? `<p:FaultMessage>${fault}</p:FaultMessage>` : '';
  return envelope(
    `<${name} xmlns:p="http://www.payback.net/lmsglobal/ws/v1/extint/types">${content}</${name}>`,
  );
}

export function soapFault(text: string): string {
  return envelope(`<s:Fault><faultcode>s:Client</faultcode><faultstring>${text}</faultstring></s:Fault>`);
}
