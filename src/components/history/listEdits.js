export function replaceAt(items, targetIndex, replacement) {
    return items.map((item, index) => (index === targetIndex ? replacement : item));
}

export function removeAt(items, targetIndex) {
    return items.filter((_, index) => index !== targetIndex);
}
