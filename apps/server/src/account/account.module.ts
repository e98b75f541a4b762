import { Module } from '@nestjs/common';
import { PaymentModule } from '../payment/payment.module';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';
import { RunTradeUseCase } from './run-trade.usecase';

const providers = [CheckTradeProofUseCase, RunTradeUseCase];

@Module({ imports: [PaymentModule], providers, exports: providers })
export class AccountModule {}
