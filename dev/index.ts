import { startApp } from '@/runtime/start-app';

startApp({});
