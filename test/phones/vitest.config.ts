import {defineProject} from 'vitest/config';

export default defineProject({test: {name: 'phones', testTimeout: 60_000}});
