import { describeSuites } from '../describeSuites';

describeSuites(__dirname);
