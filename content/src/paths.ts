import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const LESSON_DIRECTORY = fileURLToPath(new URL('../lessons', import.meta.url));
export const ILLUSTRATION_DIRECTORY = fileURLToPath(new URL('../illustrations', import.meta.url));
export const STARTER_MEDIA_DIRECTORY = fileURLToPath(new URL('../media', import.meta.url));
