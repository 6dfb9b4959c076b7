const UNRESTRICTED_TERMS = { expiresOn: null, expiresAt: null, hideBefore: null, hideBeforeAt: null };

export function createShare(fields) {
    return {
        ...UNRESTRICTED_TERMS,
        invitationId: null,
        ...fields,
        status: 'active',
        updatedAt: Date.now(),
        deletedAt: null,
    };
}
