/** Formats a count with its noun: '1 session', '3 sessions'. */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
    return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}
