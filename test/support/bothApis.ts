import { startFakeApi } from '../fake-api/index.ts';
import { startRealServer } from './realServer.ts';

export const BOTH_APIS = [
  ['the real server', startRealServer],
  ['the Express fake', startFakeApi],
];
