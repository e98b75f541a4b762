export abstract class SmsGateway {
  abstract send(number: string, text: string): Promise<void>;
}
