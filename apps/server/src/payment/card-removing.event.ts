import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';

/** The investor is locked. A listener that still needs the card objects by throwing a `Refusal`. */
@Injectable()
export class CardRemovingEvent extends DomainEvent<BankCard> {}
