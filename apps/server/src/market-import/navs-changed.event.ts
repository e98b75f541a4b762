import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';

export interface ChangedNav {
  fundCode: string;
  date: BusinessDate;
}

/** Published NAVs got other values. A listener that has relied on one throws a `Refusal`. */
@Injectable()
export class NavsChangedEvent extends DomainEvent<ChangedNav[]> {}
