export { Ruler } from './Ruler';
