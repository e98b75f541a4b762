import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { deleteWatchlist } from './watchlist.queries';

@Injectable()
export class AccountClosingListener {
  constructor(accountClosing: AccountClosingEvent) {
    accountClosing.listen((tx, { userId }) => deleteWatchlist(tx, userId));
  }
}
