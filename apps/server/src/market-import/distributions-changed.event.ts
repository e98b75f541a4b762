import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';
import type { NavKey } from './nav-flag.queries';

/** Dividends or splits were added or changed. A listener that is past one throws a `Refusal`. */
@Injectable()
export class DistributionsChangedEvent extends DomainEvent<NavKey[]> {}
