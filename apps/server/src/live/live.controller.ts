import { Controller, Get, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { CurrentSession, GuestOrSignedIn } from '../auth/session.decorators';
import type { Session } from '../auth/token.queries';
import { LiveStreams } from './live-streams';

@ApiExcludeController()
@Controller('events')
export class LiveController {
  constructor(private readonly streams: LiveStreams) {}

  @Get()
  @GuestOrSignedIn()
  followEvents(@Res() reply: FastifyReply, @CurrentSession() session?: Session): void {
    this.streams.open(
      reply,
      session && {
        audience: session.userId,
        signIn: `devices ${session.deviceId}`,
        until: session.expiresAt,
      },
    );
  }
}
