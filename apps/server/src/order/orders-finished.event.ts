import { Injectable } from '@nestjs/common';
import { DomainEvent } from '../platform/domain-event';
import type { FundOrder } from './fund-order';

/** These orders have just settled, failed or been cancelled, and their investors are locked. */
@Injectable()
export class OrdersFinishedEvent extends DomainEvent<readonly FundOrder[]> {}
