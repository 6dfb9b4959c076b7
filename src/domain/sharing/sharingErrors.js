import { CODE_LIFETIME_HOURS } from '../../../functions/shared/codes.js';
import { describeError } from '../../utils/describeError.js';

const CODE_MESSAGES = {
    'not-found': 'That code isn’t right. Check it and try again.',
    expired: `That code has expired or was replaced. Codes last ${CODE_LIFETIME_HOURS} hours, so ask for a new one.`,
    used: 'That code has already been used. Ask for a new one.',
    'rate-limited': 'Too many wrong codes. Try again in an hour.',
    'already-owner': 'This dog is already yours. Give the code to the new owner.',
};

const OWNER_MESSAGES = {
    'unverified-email': 'Verify your email address before you invite anyone.',
    'already-owner': 'That’s your own address.',
    'already-member': 'That person already has access. Change it from the Sharing list.',
    expired: 'The last day of access has already passed. Choose a later one.',
    'rate-limited': 'You’ve sent the most invitations allowed in a day. Try again tomorrow.',
    forbidden: 'Only the dog’s owner can do that.',
    'not-found': 'That person or dog is no longer here.',
    'upload-failed': 'This dog’s profile couldn’t be uploaded. Open Sync under Account to fix that first.',
    'uploads-paused': 'This dog’s profile hasn’t uploaded yet, because the server is being updated. Try again later.',
};

const INVITEE_MESSAGES = {
    'unverified-email': 'Verify your email address first.',
    'not-found': 'This invitation was withdrawn.',
    expired: 'This invitation has expired. Ask the owner for a new one.',
};

export function isCodeRefusal(error) {
    return Object.hasOwn(CODE_MESSAGES, error?.reason);
}

export function describeCodeError(error) {
    return describeError(error, CODE_MESSAGES);
}

export function describeSharingError(error) {
    return describeError(error, OWNER_MESSAGES);
}

export function describeInvitationError(error) {
    return describeError(error, INVITEE_MESSAGES);
}
