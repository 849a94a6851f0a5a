import { AppRegistry } from 'react-native';
import app from './app.json';
import { registerBackgroundHandlers } from './src/modules/alerts';
import { App } from './src/routes';

registerBackgroundHandlers();
AppRegistry.registerComponent(app.name, () => App);
