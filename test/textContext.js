import { BRITISH_LOCALE } from '../dev/standIns/createFakeSystem';
import { i18n } from '../i18n/i18n';
import { createFormatter } from '../services/formatting/createFormatter';
import { TODAY } from './builders/records';

// The `t` and `formatter` parameters of services that produce the learner's text.

export const t = i18n.t;
export const formatter = createFormatter({ t, locale: BRITISH_LOCALE, today: TODAY });
