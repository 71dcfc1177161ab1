export { EditorHost as DraftKeeper } from './EditorHost';
