import type { RequestHandler } from 'express';
import helmet, { contentSecurityPolicy } from 'helmet';

export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    directives: {
      // The QR scanner's decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // The image picker returns blob: addresses, which the app previews and uploads.
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
});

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
