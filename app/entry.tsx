export { EditorScreen as default } from '@/components/editor/EditorScreen';
