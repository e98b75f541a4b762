import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';
import type { NavKey } from './nav-flag.queries';

/** Published NAVs got other values. A listener that has relied on one throws a `Refusal`. */
@Injectable()
export class NavsChangedEvent extends DomainEvent<NavKey[]> {}
