import type { RequestHandler } from 'express';
import helmet, { contentSecurityPolicy } from 'helmet';

/** `paymentOrigins` may supply the scripts, frames and requests of the web payment sheet. */
export function createSecurityHeaders(paymentOrigins: string[] = []): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The QR scanner's decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...paymentOrigins],
        // The image picker returns blob: addresses, which the app previews and uploads.
        imgSrc: ["'self'", 'data:', 'blob:', ...paymentOrigins],
        connectSrc: ["'self'", 'blob:', ...paymentOrigins],
        frameSrc: ["'self'", ...paymentOrigins],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    // A payment sheet opens the bank's page in a popup and reads its result.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });
}

/** The map page has its script, styles and tiles inline, and may request nothing. */
export const mapPageHeaders: RequestHandler = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'unsafe-inline'"],
    styleSrc: ["'unsafe-inline'"],
    fontSrc: ['data:'],
    frameAncestors: ["'self'"],
  },
});
