// @dr.pogodin/react-native-fs in memory. Where the platforms differ, it has the stricter behaviour.
import { dirname, basename } from 'node:path';

export const CachesDirectoryPath = '/caches';

const contentsByPath = new Map();
const DIRECTORY = Symbol('directory');

const toPath = uri => uri.replace('file://', '');

function getContent(uri) {
    if (!contentsByPath.has(toPath(uri))) {
        throw new Error(`ENOENT: no such file or directory, open '${uri}'`);
    }
    return contentsByPath.get(toPath(uri));
}

export const exists = async uri => contentsByPath.has(toPath(uri));
export const readFile = async uri => getContent(uri);
export const stat = async uri => ({ size: Buffer.byteLength(getContent(uri)) });

export async function mkdir(uri) {
    contentsByPath.set(toPath(uri), DIRECTORY);
}

export async function readdir(uri) {
    getContent(uri);
    const paths = [...contentsByPath.keys()].filter(path => dirname(path) === toPath(uri));
    return paths.map(path => basename(path));
}

export async function unlink(uri) {
    getContent(uri);
    [...contentsByPath.keys()]
        .filter(path => `${path}/`.startsWith(`${toPath(uri)}/`))
        .forEach(path => contentsByPath.delete(path));
}

export async function moveFile(sourcePath, targetPath) {
    getContent(dirname(targetPath));
    if (contentsByPath.has(targetPath)) {
        throw new Error(`An item named ${targetPath} already exists`);
    }
    contentsByPath.set(targetPath, getContent(sourcePath));
    contentsByPath.delete(sourcePath);
}

export const fakeDisk = {
    reset() {
        contentsByPath.clear();
        contentsByPath.set(CachesDirectoryPath, DIRECTORY);
    },
    writeFile(path, content) {
        contentsByPath.set(dirname(path), DIRECTORY).set(path, content);
    },
    readFile: getContent,
    listFiles: () => [...contentsByPath.keys()].filter(path => getContent(path) !== DIRECTORY),
};
