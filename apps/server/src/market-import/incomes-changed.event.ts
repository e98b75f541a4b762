import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';
import type { NavKey } from './nav-flag.queries';

/** Money funds' daily incomes got other values. A listener that has paid one throws a `Refusal`. */
@Injectable()
export class IncomesChangedEvent extends DomainEvent<NavKey[]> {}
