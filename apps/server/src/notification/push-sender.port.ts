export interface PushMessage {
  noticeId: string;
  title: string;
  body: string;
  /** The app's URL to open when the notification is tapped. */
  link: string;
}

export abstract class PushSender {
  abstract send(pushToken: string, message: PushMessage): Promise<void>;
}
