export { account } from './account';
export { backup } from './backup';
export { common } from './common';
export { failure } from './failure';
export { home } from './home';
export { pro } from './pro';
