export function getFirstName(fullName) {
    return fullName.split(/\s+/)[0];
}

export function getInitials(fullName) {
    const words = fullName.trim().split(/\s+/).slice(0, 2);
    return words.map(word => Array.from(word)[0].toUpperCase()).join('');
}
