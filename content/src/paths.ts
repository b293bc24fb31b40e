import { fileURLToPath } from 'node:url';

export const LESSON_DIRECTORY = fileURLToPath(new URL('../lessons', import.meta.url));
export const ILLUSTRATION_DIRECTORY = fileURLToPath(new URL('../illustrations', import.meta.url));
export const SYLLABUS_DIRECTORY = fileURLToPath(new URL('../syllabus', import.meta.url));
export const HADITH_FILE_PATH = fileURLToPath(new URL('../hadith.yaml', import.meta.url));
