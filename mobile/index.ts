import 'expo-router/entry';
// Outside the routes, which are not loaded when the system starts the app in the background.
import './store/notifications/background';
