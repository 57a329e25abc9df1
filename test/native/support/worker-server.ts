const workerId = process.env.JEST_WORKER_ID;

export const WORKER_SERVER = {
  url: process.env[`TEST_SERVER_URL_${workerId}`]!,
  databaseUrl: process.env[`TEST_SERVER_DATABASE_URL_${workerId}`]!,
};

// The app reads this once, when a test file imports it. The test hooks are loaded before that.
Object.assign(process.env, { EXPO_PUBLIC_API_URL: WORKER_SERVER.url });
