import { createHub } from '../../support/hub';

export const hub = createHub({
  url: process.env.EXPO_PUBLIC_API_URL!,
  databaseUrl: process.env.DEV_SERVER_DATABASE_URL!,
});
