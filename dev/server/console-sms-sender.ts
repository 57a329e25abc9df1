import type { SmsSender } from '@zoji/server/adapters';

interface SentCode {
  phone: string;
  code: string;
  sentAt: number;
}

/** Prints each code and keeps the last one of each number for the development controls. */
export class ConsoleSmsSender implements SmsSender {
  readonly lastCodes = new Map<string, SentCode>();

  sendCode({ phone, code }: { phone: string; code: string }): Promise<void> {
    this.lastCodes.set(phone, { phone, code, sentAt: Date.now() });
    console.log(`SMS to ${phone}: ${code} is your Zoji code.`);
    return Promise.resolve();
  }
}
