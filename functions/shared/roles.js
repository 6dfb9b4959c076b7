export const SHARE_ROLES = ['coowner', 'trainer', 'viewer'];

export const ROLE_LABELS = { owner: 'Owner', coowner: 'Co-owner', trainer: 'Trainer', viewer: 'Viewer' };

export const ROLE_DESCRIPTIONS = {
    coowner: 'Can view, record and edit.',
    trainer: 'Can view and record sessions.',
    viewer: 'Can view, but change nothing.',
};

const ROLES_BY_PERMISSION = {
    read: ['owner', 'coowner', 'trainer', 'viewer'],
    record: ['owner', 'coowner', 'trainer'],
    edit: ['owner', 'coowner'],
    manage: ['owner'],
};

export function getShareId(dogId, userId) {
    return `${dogId}_${userId}`;
}

export function hasExpired({ expiresAt }, nowMillis) {
    return typeof expiresAt === 'number' && expiresAt <= nowMillis;
}

export function isShareActive(share, nowMillis) {
    return share?.status === 'active' && !hasExpired(share, nowMillis);
}

/** Returns 'owner', the role of an active share, or null without access. Ownership overrides any share. */
export function getDogRole(dog, share, userId, nowMillis) {
    if (!dog || dog.deletedAt) {
        return null;
    }
    if (dog.ownerId === userId) {
        return 'owner';
    }
    return isShareActive(share, nowMillis) ? share.role : null;
}

export function hasPermission(role, permission) {
    return ROLES_BY_PERMISSION[permission].includes(role);
}
