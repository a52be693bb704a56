// Loaded first, so that the `beforeEach` hooks of its fakes apply to every suite.
import './launchApp';

import { describeSuites } from '../describeSuites';

describeSuites(__dirname);
