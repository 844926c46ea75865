import { configureGlobal } from 'fast-check';
import { setZone } from './app';

configureGlobal({ seed: 20270106, numRuns: 200 });

beforeEach(() => setZone('Europe/London'));
afterEach(() => jest.restoreAllMocks());
