import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';

/**
 * A user with no money, units or open trades is leaving, and is locked. A listener ends or deletes
 * what it keeps for them, or objects by throwing a `Refusal`.
 */
@Injectable()
export class AccountClosingEvent extends DomainEvent<{ userId: string }> {}
