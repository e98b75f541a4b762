import { Module } from '@nestjs/common';
import { ReconcileUseCase } from './reconcile.usecase';

@Module({ providers: [ReconcileUseCase], exports: [ReconcileUseCase] })
export class ReconciliationModule {}
