import { startOffice } from './shell/start-office';

startOffice();
