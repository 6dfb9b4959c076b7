export function sumField(items, field) {
    return items.reduce((total, item) => total + item[field], 0);
}
