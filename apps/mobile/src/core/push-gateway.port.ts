export interface PushNotification {
  title: string;
  body: string;
  /** The app's URL of the thing that the notification is about. */
  link: string;
  /** True when the investor tapped it, false when it only arrived. */
  opened: boolean;
}

/** The operator's push service, as the app sees it. */
export interface PushGateway {
  /** Binds this device to a token, which is the address that the server pushes to. */
  register(token: string): Promise<void>;
  /** Answers with a function that stops listening. */
  onNotification(handler: (notification: PushNotification) => void): () => void;
}
