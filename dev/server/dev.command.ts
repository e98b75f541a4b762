import { readDevSettings } from './dev-settings';
import { serve } from './serve';

const server = await serve(readDevSettings(), console.log);
console.log(`The server is at ${server.url}`);
