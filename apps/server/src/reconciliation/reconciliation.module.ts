import { Module } from '@nestjs/common';
import { ReconcileUseCase } from './reconcile.usecase';
import { RecordReconciliationUseCase } from './record-reconciliation.usecase';

const providers = [ReconcileUseCase, RecordReconciliationUseCase];

@Module({ providers, exports: providers })
export class ReconciliationModule {}
