// Browsers keep the field being typed in above the keyboard by themselves.
export { ScrollView as FormScrollView } from 'react-native';
