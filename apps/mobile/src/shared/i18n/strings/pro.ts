import { phrases } from '../phrases';

export const pro = phrases({ title: 'Ramak Pro' }, { title: 'Ramak Pro' });
