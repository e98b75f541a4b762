import { startOffice } from '../../apps/backoffice/src/shell/start-office';
import { TestSignIn } from './test-sign-in';

startOffice({ otherSignIn: <TestSignIn /> });
