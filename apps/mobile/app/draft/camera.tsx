export { CameraScreen as default } from '@/features/add-question/camera/camera-screen';
