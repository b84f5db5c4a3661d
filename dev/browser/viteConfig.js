import { fileURLToPath } from 'node:url';
import { transformWithOxc } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their own browser implementations as .web files.
const extensions = [
    '.web.mjs',
    '.web.js',
    '.web.ts',
    '.web.tsx',
    '.mjs',
    '.js',
    '.ts',
    '.tsx',
    '.json',
];

// React Native code keeps JSX in .js files, which Vite does not expect.
function createJsxPlugin() {
    return {
        name: 'jsx-in-js',
        enforce: 'pre',
        transform: {
            filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
            handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
        },
    };
}

/** The configuration of the browser entry, for the dev server, the build and its preview. */
export function createViteConfig({ mode, apiUrl, port }) {
    const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
    const moduleTypes = { '.js': 'jsx' };
    const server = {
        host: '127.0.0.1',
        port,
        proxy: { '/api': { target: apiUrl, ws: true, rewrite: path => path.slice('/api'.length) } },
    };
    return {
        configFile: false,
        mode,
        root: resolvePath('.'),
        cacheDir: resolvePath('../../node_modules/.vite'),
        logLevel: 'error',
        clearScreen: false,
        plugins: [createJsxPlugin()],
        define,
        resolve: {
            alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
            extensions,
        },
        optimizeDeps: {
            include: ['react/jsx-runtime'],
            rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } },
        },
        build: {
            outDir: resolvePath('../../dist/browser'),
            emptyOutDir: true,
            reportCompressedSize: false,
            rolldownOptions: { moduleTypes },
        },
        server,
        preview: server,
    };
}
