import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { deleteExpiredCodes } from './one-time-code.queries';
import { deleteLapsedDevices } from './token.queries';

/** A device that can no longer renew its tokens leaves the list, and gets no more pushes. */
@Injectable()
export class ForgetLapsedSignInsUseCase {
  constructor(private readonly db: Database) {}

  async execute(): Promise<void> {
    await deleteLapsedDevices(this.db);
    await deleteExpiredCodes(this.db);
  }
}
