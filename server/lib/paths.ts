import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// Holds both here in lib/ and in the bundled command in dist/: each is one folder below server/.
export const serverFolder = dirname(dirname(fileURLToPath(import.meta.url)));
export const packageFolder = dirname(serverFolder);
export const migrationsFolder = join(serverFolder, 'db', 'migrations');
export const webBuildFolder = join(packageFolder, 'mobile', 'dist');
