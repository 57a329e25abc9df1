import { startApp } from '@/runtime/start-app';

// Without a payment gateway, Quote offers to call the hub and places no hold.
startApp({});
