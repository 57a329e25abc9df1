import type { SmsSender } from '@zoji/server/adapters';

export class MemorySmsSender implements SmsSender {
  readonly lastCodes = new Map<string, string>();

  async sendCode({ phone, code }: { phone: string; code: string }) {
    this.lastCodes.set(phone, code);
  }
}
