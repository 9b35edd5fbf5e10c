import {defineRoutes} from './route';

export const importsRoutes = defineRoutes({});
