import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { deleteOwnAlerts } from './alert.queries';

@Injectable()
export class AccountClosingListener {
  constructor(accountClosing: AccountClosingEvent) {
    accountClosing.listen((tx, { userId }) => deleteOwnAlerts(tx, userId));
  }
}
