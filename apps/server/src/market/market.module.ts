import { Module } from '@nestjs/common';
import { RefreshFiguresUseCase } from './refresh-figures.usecase';
import { SaveEstimatesUseCase } from './save-estimates.usecase';
import { SaveIndexQuotesUseCase } from './save-index-quotes.usecase';

const useCases = [RefreshFiguresUseCase, SaveEstimatesUseCase, SaveIndexQuotesUseCase];

@Module({ providers: useCases, exports: useCases })
export class MarketModule {}
