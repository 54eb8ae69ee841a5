// Only a browser needs telling that what is out of view can be passed over.
export { View as SkippableView } from 'react-native';
