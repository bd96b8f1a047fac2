export { StatusBar as default } from 'expo-status-bar';
