import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';
import type { Transfer } from './transfer.queries';

/**
 * The bank has given its final word, and the investors are locked. The money of a paid debit, or
 * of a declined credit, is in transit for a listener to move on.
 */
@Injectable()
export class TransfersResolvedEvent extends DomainEvent<readonly Transfer[]> {}
