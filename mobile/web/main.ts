/// <reference lib="dom" />
import './withoutEval';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { preventIdleFlings } from './preventIdleFlings';

preventIdleFlings();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Browsers offer this only over HTTPS and on this machine. Without it the app still runs.
navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => undefined);
