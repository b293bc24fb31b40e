export { auth } from './auth';
export { children } from './children';
export { common } from './common';
export { errors } from './errors';
export { home } from './home';
export { player } from './player';
export { result } from './result';
export { textbook } from './textbook';
