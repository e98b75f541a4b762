export interface PushNotification {
  noticeId: string;
  title: string;
  body: string;
  /** The app's URL of the thing that the notification is about. */
  link: string;
  /** True when the investor tapped it, false when it only arrived. */
  opened: boolean;
}

/** The operator's push service, as the app sees it. */
export interface PushGateway {
  /** Binds this device to the token that the server pushes to, in place of any earlier one. */
  register(token: string): Promise<void>;
  /** Answers with a function that stops listening. */
  onNotification(handler: (notification: PushNotification) => void): () => void;
}
