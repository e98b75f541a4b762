import { Module, type DynamicModule, type Provider } from '@nestjs/common';

/** Makes what an entry point hands in (settings, clock, gateways) injectable everywhere. */
@Module({})
export class HandedInModule {
  static with(providers: Provider[], imports: DynamicModule['imports']): DynamicModule {
    return { module: HandedInModule, global: true, imports, providers, exports: providers };
  }
}
