// The web does without gesture-handler, which would double its first download.
export { View as GestureRoot } from 'react-native';
