import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { ChatWriter } from './chat-writer';
import { lockChat } from './chat.queries';
import { isWithStaff } from './chat.rules';

/** Takes a leaver's chat off the desk. */
@Injectable()
export class AccountClosingListener {
  constructor(accountClosing: AccountClosingEvent, writer: ChatWriter) {
    accountClosing.listen(async (tx, { userId }) => {
      const chat = await lockChat(tx, userId);
      if (chat && isWithStaff(chat)) await writer.close(tx, chat);
    });
  }
}
