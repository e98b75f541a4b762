import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { DeviceController } from './device.controller';
import { ForgetLapsedSignInsUseCase } from './forget-lapsed-sign-ins.usecase';
import { OneTimeCodes } from './one-time-codes';
import { RefreshTokensUseCase } from './refresh-tokens.usecase';
import { SendSmsCodeUseCase } from './send-sms-code.usecase';
import { SignInUseCase } from './sign-in.usecase';

const providers = [
  OneTimeCodes,
  SendSmsCodeUseCase,
  SignInUseCase,
  RefreshTokensUseCase,
  ForgetLapsedSignInsUseCase,
];

@Module({ controllers: [AuthController, DeviceController], providers, exports: providers })
export class AuthModule {}
