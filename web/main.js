// First, since it starts to open the database.
import '../src/utils/platform/storage';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import App from '../src/App';

// Lists render further rows when the page is idle, which after a touch Chromium may never report.
// Safari has no such callback.
const { requestIdleCallback = task => setTimeout(task) } = window;
window.requestIdleCallback = task => requestIdleCallback(task, { timeout: 50 });
window.cancelIdleCallback ??= id => clearTimeout(id);

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// A browser fetches a font at its first use, when the network may be gone.
document.fonts.forEach(font => font.load());

// Or the browser may clear saved jobs when it is short of space. Only a secure page may ask.
navigator.storage?.persist();
