export { EditorScreen as default } from '@/features/add-question/editor/editor-screen';
