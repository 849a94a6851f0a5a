import { AppRegistry } from 'react-native';
import app from './app.json';
import { App } from './src/routes';

AppRegistry.registerComponent(app.name, () => App);
