import { runCommand } from '../platform/command';
import { ReconcileUseCase } from './reconcile.usecase';

await runCommand([ReconcileUseCase], async (app) => {
  const differences = await app.get(ReconcileUseCase).execute();
  for (const { userId, subject, stored, recomputed } of differences) {
    console.log(`investor ${userId}, ${subject}: stored ${stored}, recomputed ${recomputed}`);
  }
  if (differences.length > 0) throw new Error(`Differences found: ${differences.length}`);
  console.log('No differences.');
});
