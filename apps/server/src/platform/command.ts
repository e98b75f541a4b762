import { ConsoleLogger, type INestApplicationContext, type Provider } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { Clock, systemClock } from './clock.port';
import { DatabaseModule } from './database/database.module';
import { migrate } from './database/migrate';
import { HandedInModule } from './handed-in.module';
import { readDatabaseSettings, SETTINGS } from './settings';

/** Runs an operator's command with only `DATABASE_URL`. A failure prints one line and exits 1. */
export async function runCommand(
  providers: Provider[],
  work: (app: INestApplicationContext) => Promise<void>,
): Promise<void> {
  let app: INestApplicationContext | undefined;
  try {
    const settings = readDatabaseSettings(process.env);
    await migrate(settings.DATABASE_URL);
    const handedIn = [
      { provide: SETTINGS, useValue: settings },
      { provide: Clock, useValue: systemClock },
    ];
    app = await NestFactory.createApplicationContext(
      HandedInModule.with([...handedIn, ...providers], [DatabaseModule]),
      { logger: false, abortOnError: false },
    );
    app.useLogger(new ConsoleLogger({ logLevels: ['warn', 'error'] }));
    await work(app);
  } catch (error) {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exitCode = 1;
  } finally {
    await app?.close();
  }
}
