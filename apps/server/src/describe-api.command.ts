import { describeApi } from './openapi';

console.log(JSON.stringify(await describeApi(), null, 2));
