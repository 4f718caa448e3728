export { GestureDetector as DragDetector } from 'react-native-gesture-handler';
