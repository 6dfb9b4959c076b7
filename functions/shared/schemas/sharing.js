import { object, string } from 'yup';

import { SHARE_ROLES } from '../roles.js';
import { calendarDateSchema, emailSchema, makeOptional } from './fields.js';

export const shareTermsSchema = object({
    role: string().required('Choose a role.').oneOf(SHARE_ROLES),
    expiresOn: makeOptional(calendarDateSchema),
    hideBefore: makeOptional(calendarDateSchema),
});

export const invitationSchema = shareTermsSchema.shape({ email: emailSchema });
