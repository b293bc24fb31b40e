import { createRequire } from 'node:module';

const requireModule = createRequire(import.meta.url);

/** Loads a JSON file of a data package on first use; a static import would load it in every command. */
export function loadPackageJson<Data>(specifier: string): Data {
  return requireModule(specifier) as Data;
}

export function resolvePackageFile(specifier: string): string {
  return requireModule.resolve(specifier);
}
