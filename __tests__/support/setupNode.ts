import { configureGlobal } from 'fast-check';

jest.mock('firebase-functions/logger', () => ({
  ...jest.requireActual('firebase-functions/logger'),
  info: jest.fn(),
  warn: jest.fn(),
}));

configureGlobal({ seed: 20270109 });
