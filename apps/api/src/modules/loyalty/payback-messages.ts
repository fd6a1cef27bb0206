import type { PaymentMethod } from '@shop/contract/shop';
import XMLBuilder from 'fast-xml-builder';
import type { PaybackSettings } from '../../platform/settings.ts';
import type { Credit, Reversal } from './loyalty-programme.ts';

export type Operation = 'ProcessPurchaseEvent' | 'RefundPurchaseEvent';

export interface Message {
  operation: Operation;
  xml: string;
}

const PURCHASE_EVENT = 1;
const PAYMENT_TYPES: Record<PaymentMethod, number> = { card: 2, invoice: 99 };
const TRANSACTION_TYPES = { purchase: 100, refund: 102 };

const builder = new XMLBuilder({ ignoreAttributes: false });

function legalValue(cents: number): object {
  return { 'core:LegalAmount': (cents / 100).toFixed(2) };
}

function transaction(type: keyof typeof TRANSACTION_TYPES, points: number): object {
  return {
    'core:TransactionType': TRANSACTION_TYPES[type],
    'core:TotalPoints': { 'core:LoyaltyAmount': points },
  };
}

function opening(settings: PaybackSettings, event: Credit | Reversal, receiptNumber: string): object {
  return {
    'ws:ConsumerIdentification': {
      'core:ConsumerAuthentication': {
        'core:Principal': settings.principal,
        'core:Credential': settings.credential,
      },
    },
    'ws:Authentication': {
      'core:Identification': { 'core:Alias': event.loyaltyNumber, 'core:AliasType': settings.aliasType },
    },
    'ws:CollectEventData': {
      'core:Partner': { 'core:PartnerShortName': settings.partner },
      'core:EffectiveDate': event.at.toISOString(),
      'core:ReceiptNumber': receiptNumber,
      'core:CommunicationChannel': settings.channel,
    },
    'ws:PurchaseEventType': PURCHASE_EVENT,
  };
}

/** The schema is a sequence, so the order of `fields` matters. */
function message(operation: Operation, fields: object): Message {
  const xml = builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    'soap:Envelope': {
      '@_xmlns:soap': 'http://schemas.xmlsoap.org/soap/envelope/',
      '@_xmlns:ws': 'http://www.payback.net/lmsglobal/ws/v1/extint/types',
      '@_xmlns:core': 'http://www.payback.net/lmsglobal/xsd/v1/types',
      'soap:Body': { [`ws:${operation}Request`]: fields },
    },
  });
  return { operation, xml };
}

export function purchaseMessage(settings: PaybackSettings, credit: Credit): Message {
  return message('ProcessPurchaseEvent', {
    ...opening(settings, credit, credit.orderNo),
    'ws:RewardableLegalValue': legalValue(credit.amountCents),
    'ws:PaymentType': PAYMENT_TYPES[credit.paymentMethod],
    'ws:Transactions': transaction('purchase', credit.points),
  });
}

export function refundMessage(settings: PaybackSettings, reversal: Reversal): Message {
  return message('RefundPurchaseEvent', {
    ...opening(settings, reversal, `${reversal.orderNo}-R${reversal.returnNo}`),
    'ws:ReferenceReceiptNumber': reversal.orderNo,
    'ws:RefundLegalValue': legalValue(reversal.amountCents),
    'ws:Transactions': transaction('refund', reversal.points),
  });
}
