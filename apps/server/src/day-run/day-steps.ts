import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { ChaseTransfersUseCase } from '../payment/chase-transfers.usecase';

/** Named steps, in order. Each can be repeated, or killed and begun again, with the same result. */
export type Steps = Record<string, () => Promise<unknown>>;

export interface RunDay {
  date: BusinessDate;
  isTradingDay: boolean;
  /** False while catching up, when a later close will replace this one's figures. */
  isLatest: boolean;
}

@Injectable()
export class DaySteps {
  constructor(private readonly chaseTransfers: ChaseTransfersUseCase) {}

  morning(_day: RunDay): Steps {
    return {
      transfers: () => this.chaseTransfers.execute('all'),
    };
  }

  close(_day: RunDay): Steps {
    return {};
  }

  /** Stored deadlines, which can fall at any minute. */
  sweep(_now: Date): Steps {
    return {
      transfers: () => this.chaseTransfers.execute('due'),
    };
  }
}
