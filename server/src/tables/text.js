/** Composes accents, and reduces each run of spaces, tabs and line breaks to one space. */
export function normalizeText(text) {
    return text
        .normalize('NFC')
        .replace(/[\s\u200B]+/g, ' ')
        .trim();
}

/** Returns a key under which spellings that differ in case, accents or punctuation are equal. */
export function toMatchKey(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '');
}

export function isBlankCell(cell) {
    return normalizeText(String(cell ?? '')) === '';
}

/** Returns text in quotes, truncated to fit in a one-line message. */
export function quoteText(text) {
    return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
