// Fails unless every file in a bundle, by its source map, is one that may ship.
import {readFileSync} from 'node:fs';
import path from 'node:path';

const SHIPPED = /^(app|core|node_modules)\//;
const NEVER_SHIPPED =
  /\.test\.tsx?$|node_modules\/(react-native-web|react-dom|@stockslip)\//;

const root = path.resolve(import.meta.dirname, '..');
const {sources} = JSON.parse(readFileSync(process.argv[2], 'utf8'));
// The others are Metro's own, such as __prelude__.
const files = sources
  .filter(path.isAbsolute)
  .map(file => path.relative(root, file));

if (!files.includes('app/src/App.tsx')) {
  throw new Error(
    'The source map does not list the app, so it proves nothing.',
  );
}

const strays = files.filter(
  file => !SHIPPED.test(file) || NEVER_SHIPPED.test(file),
);
if (strays.length > 0) {
  console.error(`These must not ship:\n${strays.join('\n')}`);
  process.exit(1);
}
console.log(`  ${files.length} files, none from dev/, test/ or server/`);
