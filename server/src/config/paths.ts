import path from 'node:path';
import { PROJECT_DIRECTORY } from '@sunbula/runtime';

export const MIGRATION_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server', 'migrations');
export const WEB_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'mobile', 'dist');
