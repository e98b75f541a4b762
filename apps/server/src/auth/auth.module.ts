import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { OneTimeCodes } from './one-time-codes';
import { RefreshTokensUseCase } from './refresh-tokens.usecase';
import { SendSmsCodeUseCase } from './send-sms-code.usecase';
import { SignInUseCase } from './sign-in.usecase';

const providers = [OneTimeCodes, SendSmsCodeUseCase, SignInUseCase, RefreshTokensUseCase];

@Module({ controllers: [AuthController], providers, exports: providers })
export class AuthModule {}
